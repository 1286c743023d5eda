import type { SpeechSample } from '@glimmerlane/core/model/guide';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../device/files/FileStore';
import { useAppSelector, useServices, useWalkController } from '../../state/hooks';
import { selectPlayingSamplePath } from '../../state/walks/guidanceSlice';
import { showErrorToast } from '../kit/showToast';

const SAMPLE_DIRECTORY = 'samples';

/** A clip that is already among the app's files. */
export interface StoredSample {
  path: string;
  durationMs: number;
}

export interface SpeechSamplePlayer {
  /** The id of the sample that is loading or playing. */
  activeId: string | null;
  isLoading: boolean;
  /** Replaces the active sample. A failure is shown as a toast. */
  playSample(id: string, loadSample: () => Promise<SpeechSample | StoredSample>): Promise<void>;
  stopSample(): void;
}

/** Replaces the previous sample's file, and returns the new path. */
async function writeSample(files: FileStore, sample: SpeechSample): Promise<string> {
  const path = `${SAMPLE_DIRECTORY}/${createUuid()}.mp3`;
  await files.remove(SAMPLE_DIRECTORY);
  await files.createDirectory(SAMPLE_DIRECTORY, { isExcludedFromBackup: true });
  await files.writeFile(path, sample.mp3Base64, 'base64');
  return path;
}

/** Plays a sample of speech through the walk controller. Playback stops on unmount. */
export function useSpeechSample(): SpeechSamplePlayer {
  const { files } = useServices().device;
  const walkController = useWalkController();
  const playingPath = useAppSelector(selectPlayingSamplePath);
  /** `path` is null while loading. */
  const [sample, setSample] = useState<{ id: string; path: string | null } | null>(null);
  const requestCount = useRef(0);

  const stopSample = useCallback(() => {
    requestCount.current += 1;
    walkController.stopPlayback();
    setSample(null);
  }, [walkController]);

  const playSample = useCallback<SpeechSamplePlayer['playSample']>(
    async (id, loadSample) => {
      stopSample();
      const requestNumber = requestCount.current;
      const isSuperseded = (): boolean => requestNumber !== requestCount.current;
      setSample({ id, path: null });
      try {
        const speech = await loadSample();
        if (isSuperseded()) return;
        const path = 'path' in speech ? speech.path : await writeSample(files, speech);
        if (isSuperseded()) return;
        walkController.playSample(path, speech.durationMs);
        setSample({ id, path });
      } catch (error) {
        if (isSuperseded()) return;
        setSample(null);
        showErrorToast(error);
      }
    },
    [files, stopSample, walkController],
  );

  useEffect(() => stopSample, [stopSample]);

  const isLoading = sample?.path === null;
  const isActive = sample !== null && (isLoading || sample.path === playingPath);
  return { activeId: isActive ? sample.id : null, isLoading, playSample, stopSample };
}
