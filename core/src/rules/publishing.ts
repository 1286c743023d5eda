import type { TrailDraft } from '../model/draft';
import { RequestError } from '../model/errors';
import { GUIDES } from '../model/guide';
import type { Guide } from '../model/guide';
import { LIMITS } from '../model/limits';
import type { TrailPack } from '../model/pack';
import type { Stop } from '../model/stop';
import { trailDetailSchema } from '../model/trail';
import type { TrailDetail, VotingState } from '../model/trail';
import { splitLetters } from './magicWord';

export type PublishProblem =
  | { code: 'tooFewStops' }
  | { code: 'routeMissing' }
  | { code: 'routeStale' }
  | { code: 'stopOutOfReach'; stopId: string }
  | { code: 'guideLinesMissing'; guide: Guide }
  | { code: 'letterUnassigned'; letterIndex: number }
  | { code: 'letterDuplicated'; stopId: string }
  | { code: 'letterOutOfRange'; stopId: string };

type PublishCandidate = { stops: Stop[] } & Pick<
  TrailDraft,
  'magicWord' | 'routeGeometry' | 'isRouteStale' | 'stopSnaps' | 'guideLines'
>;

function findRouteProblems(draft: PublishCandidate): PublishProblem[] {
  if (draft.stops.length < LIMITS.minStopCount) return [{ code: 'tooFewStops' }];
  if (draft.routeGeometry === null) return [{ code: 'routeMissing' }];
  if (draft.isRouteStale) return [{ code: 'routeStale' }];

  const distantSnaps = draft.stopSnaps.filter(snap => snap.distanceToRouteM > LIMITS.maxRadiusM);
  const guidesWithoutLines = GUIDES.filter(
    guide => !draft.guideLines.some(line => line.guide === guide),
  );
  return [
    ...distantSnaps.map(({ stopId }) => ({ code: 'stopOutOfReach' as const, stopId })),
    ...guidesWithoutLines.map(guide => ({ code: 'guideLinesMissing' as const, guide })),
  ];
}

function findLetterProblems({ magicWord, stops }: PublishCandidate): PublishProblem[] {
  const letterCount = splitLetters(magicWord).length;
  if (letterCount === 0) return [];

  const problems: PublishProblem[] = [];
  const assignedIndexes = new Set<number>();
  for (const { id: stopId, letterIndex } of stops) {
    if (letterIndex === null) continue;
    if (letterIndex >= letterCount) problems.push({ code: 'letterOutOfRange', stopId });
    else if (assignedIndexes.has(letterIndex)) problems.push({ code: 'letterDuplicated', stopId });
    assignedIndexes.add(letterIndex);
  }
  for (let letterIndex = 0; letterIndex < letterCount; letterIndex++) {
    if (!assignedIndexes.has(letterIndex)) problems.push({ code: 'letterUnassigned', letterIndex });
  }
  return problems;
}

/** Everything that blocks publishing; empty if the draft can be published. */
export function findPublishProblems(draft: PublishCandidate): PublishProblem[] {
  return [...findRouteProblems(draft), ...findLetterProblems(draft)];
}

function describeProblem(problem: PublishProblem, stopName: string | undefined): string {
  switch (problem.code) {
    case 'tooFewStops':
      return `A trail needs at least ${LIMITS.minStopCount} stops.`;
    case 'routeMissing':
      return 'This trail needs a walking route before it can be published.';
    case 'routeStale':
      return 'The stops have changed, so please make the route again.';
    case 'stopOutOfReach':
      return `“${stopName}” is more than ${LIMITS.maxRadiusM} m from the route. Please move its pin to the street.`;
    case 'guideLinesMissing':
      return `${problem.guide === 'santa' ? 'Santa' : 'The elf'} has no guide lines yet.`;
    case 'letterUnassigned':
      return `Letter ${problem.letterIndex + 1} of the magic word still needs a stop.`;
    case 'letterDuplicated':
      return `“${stopName}” has a letter that another stop already hides.`;
    case 'letterOutOfRange':
      return `“${stopName}” has a letter that is not in the magic word.`;
  }
}

/** Throws `not_publishable` with the draft's first problem. */
export function assertPublishable(draft: PublishCandidate): void {
  const [problem] = findPublishProblems(draft);
  if (problem === undefined) return;
  const stop = draft.stops.find(({ id }) => 'stopId' in problem && id === problem.stopId);
  throw new RequestError('not_publishable', describeProblem(problem, stop?.name), {
    stopId: stop?.id,
  });
}

/** Parsing strips the word, the letters and the chapters. */
export function toTrailDetail(pack: TrailPack, votingState: VotingState): TrailDetail {
  return trailDetailSchema.parse({ ...pack, status: 'published', votingState });
}
