import type { DraftContent } from '@glimmerlane/core/editing/draftContent';
import { getRouteStatus } from '@glimmerlane/core/editing/editorProblems';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { t } from 'i18next';
import { formatKilometres } from '../../text/format';

export function formatTrailName(name: string): string {
  return name.trim() || t('organise.untitled');
}

/** `lengthM` is 0 for a trail without a route. */
export function formatTrailSize(stopCount: number, lengthM: number): string {
  const stops = t('common.stopCount', { count: stopCount });
  if (lengthM === 0) return stops;
  return t('organise.stopsAndLength', { stops, length: formatKilometres(lengthM) });
}

export function describeRoute(content: DraftContent, serverDraft: TrailDraft | null): string {
  const stops = t('common.stopCount', { count: content.stops.length });
  switch (getRouteStatus(content, serverDraft)) {
    case 'missing':
      return t('organise.overview.routeMissing', { stops });
    case 'stale':
      return t('organise.overview.routeStale', { stops });
    case 'current':
      return formatTrailSize(content.stops.length, serverDraft?.lengthM ?? 0);
  }
}
