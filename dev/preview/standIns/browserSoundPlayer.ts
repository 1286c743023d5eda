import type { SoundPlayer } from '@glimmerlane/mobile/src/device/sound/SoundPlayer';
import { simulator } from '../simulator/simulator';
import { browserFileStore } from './browserFileStore';

const audioContext = new AudioContext();
let currentSource: AudioBufferSourceNode | null = null;

function stopClip(): void {
  if (currentSource?.buffer) currentSource.stop();
  currentSource = null;
  simulator.activity.setState({ isPlayingSound: false });
}

async function startClip(source: AudioBufferSourceNode, path: string): Promise<void> {
  const response = await fetch(browserFileStore.getUri(path));
  const buffer = await audioContext.decodeAudioData(await response.arrayBuffer());
  if (source !== currentSource) return;
  source.buffer = buffer;
  source.playbackRate.value = simulator.conditions.getState().playbackRate;
  source.connect(audioContext.destination);
  source.start();
  void audioContext.resume();
  simulator.activity.setState(({ playedPaths }) => ({ playedPaths: [...playedPaths, path] }));
}

export const browserSoundPlayer: SoundPlayer = {
  play(path, onEnd) {
    stopClip();
    const source = audioContext.createBufferSource();
    currentSource = source;
    simulator.activity.setState({ isPlayingSound: true });

    function handleEnd(): void {
      if (source !== currentSource) return;
      stopClip();
      onEnd();
    }

    source.addEventListener('ended', handleEnd);
    startClip(source, path).catch(handleEnd);
  },
  stop: stopClip,
};
