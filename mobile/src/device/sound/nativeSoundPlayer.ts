import Sound from 'react-native-sound';
import { getAbsolutePath } from '../files/nativeFileStore';
import type { SoundPlayer } from './SoundPlayer';

/** iOS cannot activate an audio session from the background unless the session mixes. */
const MIX_WITH_OTHERS = true;
/** The library would treat a callback in this position as part of the path. */
const NO_BASE_PATH = '';

export function createNativeSoundPlayer(): SoundPlayer {
  let currentClip: Sound | null = null;

  // Releasing also stops the clip. iOS replays an unreleased clip when the audio route changes.
  function stop(): void {
    currentClip?.release();
    currentClip = null;
  }

  function play(path: string, onEnd: () => void): void {
    stop();
    // The Playback category sounds with the screen locked and with the silent switch on.
    Sound.setCategory('Playback', MIX_WITH_OTHERS);

    function finishClip(): void {
      if (currentClip !== clip) return;
      stop();
      onEnd();
    }

    const clip: Sound = new Sound(getAbsolutePath(path), NO_BASE_PATH, error => {
      // `release` has no effect on a clip that is still loading, so it is repeated here.
      if (currentClip !== clip) clip.release();
      else if (error) finishClip();
      else clip.play(finishClip);
    });
    currentClip = clip;
  }

  return { play, stop };
}
