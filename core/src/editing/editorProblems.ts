import type { StopSnap, TrailDraft } from '../model/draft';
import { findPublishProblems } from '../rules/publishing';
import type { PublishProblem } from '../rules/publishing';
import { isRouteStale } from '../rules/routeStaleness';
import { toStop } from './draftContent';
import type { DraftContent } from './draftContent';
import { findInvalidFields } from './draftValidation';
import type { FieldProblem } from './draftValidation';

type LetterProblem = Extract<PublishProblem, { code: `letter${string}` }>;

/** Every problem with the letters has the same fix, so they are reported as one. */
export type EditorProblem =
  FieldProblem | Exclude<PublishProblem, LetterProblem> | { code: 'lettersIncomplete' };

type DraftRouteStatus = 'missing' | 'stale' | 'current';

/** Takes account of edits that the server has not received yet. */
export function getRouteStatus(
  content: DraftContent,
  serverDraft: TrailDraft | null,
): DraftRouteStatus {
  if (!serverDraft?.routeGeometry) return 'missing';
  const isStale = serverDraft.isRouteStale || isRouteStale(serverDraft.stops, content.stops);
  return isStale ? 'stale' : 'current';
}

/** The snap of each stop, in stop order; empty unless the route is current. */
export function listCurrentSnaps(
  content: DraftContent,
  serverDraft: TrailDraft | null,
): StopSnap[] {
  const isCurrent = getRouteStatus(content, serverDraft) === 'current';
  return serverDraft && isCurrent ? serverDraft.stopSnaps : [];
}

function isLetterProblem(problem: PublishProblem): problem is LetterProblem {
  return problem.code.startsWith('letter');
}

/** Everything that the organiser must fix before `content` can be published. */
export function findEditorProblems(
  content: DraftContent,
  serverDraft: TrailDraft | null,
): EditorProblem[] {
  const guideLines = serverDraft?.guideLines ?? [];
  const publishProblems = findPublishProblems({
    guideLines,
    magicWord: content.magicWord,
    stops: content.stops.map(toStop),
    routeGeometry: serverDraft?.routeGeometry ?? null,
    isRouteStale: getRouteStatus(content, serverDraft) === 'stale',
    stopSnaps: serverDraft?.stopSnaps ?? [],
  });
  const problems: EditorProblem[] = [
    ...findInvalidFields(content, guideLines),
    ...publishProblems.filter(problem => !isLetterProblem(problem)),
  ];
  if (publishProblems.some(isLetterProblem)) problems.push({ code: 'lettersIncomplete' });
  return problems;
}
