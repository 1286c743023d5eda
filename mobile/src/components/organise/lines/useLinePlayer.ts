import type { GuideLine } from '@glimmerlane/core/model/guide';
import { useCallback } from 'react';
import { useServices } from '../../../state/hooks';
import { useSpeechSample } from '../../guide/useSpeechSample';
import type { SpeechSamplePlayer } from '../../guide/useSpeechSample';
import { useDraft } from '../draftContext';

interface LinePlayer extends Omit<SpeechSamplePlayer, 'playSample'> {
  playLine(line: GuideLine): void;
}

/** Speaks a line's current text, whether or not it has been saved. */
export function useLinePlayer(): LinePlayer {
  const { api } = useServices();
  const { trailId } = useDraft();
  const { playSample, ...player } = useSpeechSample();
  const playLine = useCallback(
    ({ id, guide, text }: GuideLine) =>
      void playSample(id, () => api.synthesizeLine(trailId, guide, text)),
    [api, playSample, trailId],
  );
  return { ...player, playLine };
}
