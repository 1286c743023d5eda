import type { StopSnap } from '@glimmerlane/core/model/draft';
import type { ReactElement } from 'react';
import { useGenerateRouteMutation } from '../../state/queries/organiserQueries';
import { useDraft, useEditDraft } from './draftContext';
import { RouteFailureDialog } from './RouteFailureDialog';

export interface RouteGeneration {
  isGenerating: boolean;
  /** Resolves to true on success. */
  generateRoute(): Promise<boolean>;
  /** Moves the stop's pin to its street, then generates the route again. */
  moveStopToStreet(snap: StopSnap): void;
  /** The caller must render this. */
  failureDialog: ReactElement | null;
}

export function useRouteGeneration(onShowStop: (stopId: string) => void): RouteGeneration {
  const { trailId } = useDraft();
  const editDraft = useEditDraft();
  const [requestRoute, { error, isLoading, reset }] = useGenerateRouteMutation();

  async function generateRoute(): Promise<boolean> {
    const result = await requestRoute(trailId);
    return result.error === undefined;
  }

  return {
    isGenerating: isLoading,
    generateRoute,
    moveStopToStreet({ stopId, streetLocation }) {
      editDraft({ type: 'updateStop', stopId, changes: { location: streetLocation } });
      void generateRoute();
    },
    failureDialog: error ? (
      <RouteFailureDialog error={error} onShowStop={onShowStop} onDismiss={reset} />
    ) : null,
  };
}
