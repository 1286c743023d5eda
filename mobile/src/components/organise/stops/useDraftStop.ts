import type { StopChanges } from '@glimmerlane/core/editing/applyEdit';
import type { EditableStop } from '@glimmerlane/core/editing/draftContent';
import { listCurrentSnaps } from '@glimmerlane/core/editing/editorProblems';
import type { StopSnap } from '@glimmerlane/core/model/draft';
import { useDraft, useEditDraft } from '../draftContext';

export interface DraftStopHandle {
  stop: EditableStop;
  index: number;
  /** Undefined unless the route is current. */
  snap: StopSnap | undefined;
  updateStop(changes: StopChanges): void;
}

/** Null if the draft has no such stop. */
export function useDraftStop(stopId: string | null): DraftStopHandle | null {
  const { content, serverDraft } = useDraft();
  const editDraft = useEditDraft();
  const index = content.stops.findIndex(stop => stop.id === stopId);
  if (index === -1) return null;

  const stop = content.stops[index];
  return {
    stop,
    index,
    snap: listCurrentSnaps(content, serverDraft)[index],
    updateStop: changes => editDraft({ type: 'updateStop', stopId: stop.id, changes }),
  };
}
