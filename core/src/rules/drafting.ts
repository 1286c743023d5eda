import { mergeGuideLines } from '../directions/mergeGuideLines';
import { writeGuideLines } from '../directions/writeGuideLines';
import { toLatLng } from '../geo/projection';
import type { DraftInput, StopSnap, TrailDraft } from '../model/draft';
import type { GuideLine } from '../model/guide';
import type { Stop } from '../model/stop';
import type { PlannedRoute } from '../routing/plannedRoute';
import { refreshGuideLines } from './refreshGuideLines';
import { createRefusal } from './refusals';
import { isRouteStale } from './routeStaleness';
import { computeReachingRadiusM, measureStopSnaps } from './stopReach';

export interface DraftRoute {
  plan: PlannedRoute;
  /** In the order of `plan.stops`. */
  stopSnaps: StopSnap[];
  /** The lines as last written, which tells the organiser's edits apart. */
  generatedGuideLines: GuideLine[];
}

/** The stored content of a draft. */
export interface DraftDocument extends Pick<
  TrailDraft,
  'name' | 'description' | 'kind' | 'centre' | 'magicWord' | 'treatText' | 'guideLines'
> {
  stops: Stop[];
  route: DraftRoute | null;
}

export type DraftMetadata = Pick<
  TrailDraft,
  | 'id'
  | 'revision'
  | 'status'
  | 'votingState'
  | 'packVersion'
  | 'hasUnpublishedChanges'
  | 'publishJob'
  | 'updatedAt'
>;

function isPlanStale(plan: PlannedRoute, stops: Stop[]): boolean {
  const routedStops = plan.stops.map(({ stopId, pinPosition }) => ({
    id: stopId,
    location: toLatLng(pinPosition),
  }));
  return isRouteStale(routedStops, stops);
}

/** The radius that the organiser chose, if `stop` still has the one that it was widened to. */
function getChosenRadiusM(previous: DraftDocument, stop: Stop): number {
  const previousStop = previous.stops.find(({ id }) => id === stop.id);
  if (previousStop?.radiusM !== stop.radiusM) return stop.radiusM;
  const snap = previous.route?.stopSnaps.find(({ stopId }) => stopId === stop.id);
  return snap?.widenedFromRadiusM ?? stop.radiusM;
}

/** Derives the radii and guide lines of `document` from `plan`, which must match its stops. */
function fitToPlan(
  previous: DraftDocument,
  document: DraftDocument,
  plan: PlannedRoute,
): DraftDocument {
  const stops: Stop[] = [];
  const stopSnaps: StopSnap[] = [];
  for (const [index, snap] of measureStopSnaps(plan).entries()) {
    const stop = document.stops[index];
    const chosenRadiusM = getChosenRadiusM(previous, stop);
    const radiusM = computeReachingRadiusM({ ...stop, radiusM: chosenRadiusM }, snap);
    stops.push({ ...stop, radiusM });
    stopSnaps.push({ ...snap, widenedFromRadiusM: radiusM > chosenRadiusM ? chosenRadiusM : null });
  }

  const nextGenerated = writeGuideLines(plan, stops);
  const versions = {
    previousGenerated: previous.route?.generatedGuideLines ?? [],
    current: document.guideLines,
    nextGenerated,
  };
  const guideLines =
    plan === previous.route?.plan ? refreshGuideLines(versions) : mergeGuideLines(versions);
  return {
    ...document,
    stops,
    guideLines,
    route: { plan, stopSnaps, generatedGuideLines: nextGenerated },
  };
}

/** The document after `PUT /trails/:id`. `stored` is null for a new trail. */
export function applyDraftInput(
  stored: { document: DraftDocument; revision: number } | null,
  input: DraftInput,
): DraftDocument {
  if (stored && input.baseRevision !== undefined && input.baseRevision !== stored.revision) {
    throw createRefusal('staleRevision');
  }
  const route = stored?.document.route ?? null;
  const entered: DraftDocument = {
    name: input.name,
    description: input.description,
    kind: input.kind,
    centre: input.centre ?? null,
    magicWord: input.magicWord || null,
    treatText: input.treatText || null,
    stops: [...input.stops]
      .sort((first, second) => first.order - second.order)
      .map((stop, index) => ({ ...stop, order: index + 1, chapterText: stop.chapterText || null })),
    guideLines: input.guideLines ?? stored?.document.guideLines ?? [],
    route,
  };
  if (stored === null || route === null || isPlanStale(route.plan, entered.stops)) return entered;
  return fitToPlan(stored.document, entered, route.plan);
}

/** The document after `POST /trails/:id/route`. */
export function applyPlannedRoute(document: DraftDocument, plan: PlannedRoute): DraftDocument {
  return fitToPlan(document, document, plan);
}

export function toTrailDraft(
  metadata: DraftMetadata,
  { route, stops, ...fields }: DraftDocument,
): TrailDraft {
  const plan = route?.plan;
  const routeDistancesM = new Map(plan?.stops.map(stop => [stop.stopId, stop.atRouteM]));
  return {
    ...metadata,
    ...fields,
    hasStory: stops.some(stop => stop.chapterText !== null),
    stops: stops.map(stop => ({ ...stop, atRouteM: routeDistancesM.get(stop.id) ?? null })),
    routeGeometry: plan ? { type: 'LineString', coordinates: plan.coordinates } : null,
    lengthM: plan?.lengthM ?? 0,
    routeStatistics: plan?.statistics ?? null,
    isRouteStale: plan !== undefined && isPlanStale(plan, stops),
    stopSnaps: route?.stopSnaps ?? [],
    busyZones: plan?.busyZones ?? [],
  };
}
