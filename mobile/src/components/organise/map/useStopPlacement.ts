import type { LatLng } from '@glimmerlane/core/model/geometry';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../kit/showToast';
import { useDraft, useEditDraft } from '../draftContext';
import { useDraftStop } from '../stops/useDraftStop';
import type { DraftStopHandle } from '../stops/useDraftStop';

export interface StopPlacement {
  selection: DraftStopHandle | null;
  isMoving: boolean;
  /** Tells the organiser what a press on the map does now. */
  hint: string;
  selectStop(stopId: string | null): void;
  setIsMoving(isMoving: boolean): void;
  /** Moves the selected stop if `isMoving`; otherwise adds a stop and selects it. */
  placeStop(location: LatLng): void;
}

export function useStopPlacement(initialStopId: string | null): StopPlacement {
  const { t } = useTranslation();
  const stopCount = useDraft().content.stops.length;
  const editDraft = useEditDraft();
  const [selectedStopId, selectStop] = useState(initialStopId);
  const [isMoveRequested, setIsMoving] = useState(false);
  const selection = useDraftStop(selectedStopId);
  const isMoving = isMoveRequested && selection !== null;
  const isFull = stopCount >= LIMITS.maxStopCount;

  function getHint(): string {
    if (isMoving) return t('organise.map.moveHint', { number: selection.index + 1 });
    if (isFull) return t('organise.map.limit', { limit: LIMITS.maxStopCount });
    if (stopCount === 0) return t('organise.map.firstStopHint');
    return t('organise.map.nextStopHint', { number: stopCount + 1 });
  }

  function placeStop(location: LatLng): void {
    if (isMoving) {
      selection.updateStop({ location });
    } else if (isFull) {
      showToast(getHint(), 'warning');
    } else {
      const stopId = createUuid();
      editDraft({ type: 'addStop', stopId, location });
      selectStop(stopId);
    }
    setIsMoving(false);
  }

  return { selection, isMoving, hint: getHint(), selectStop, setIsMoving, placeStop };
}
