import type { TrailDraft } from '../model/draft';
import { toDraftContent } from './draftContent';
import type { DraftContent } from './draftContent';
import { isLineEdited, parseDraftContent } from './draftValidation';

/** True if saving `content` would not change `draft`. The server derives `centre`, so it is ignored. */
export function isContentSaved(content: DraftContent, draft: TrailDraft): boolean {
  const [localInput, serverInput] = [content, toDraftContent(draft)].map(
    candidate => parseDraftContent({ ...candidate, centre: null }, draft.guideLines).data,
  );
  // The schema fixes the key order.
  return localInput !== undefined && JSON.stringify(localInput) === JSON.stringify(serverInput);
}

function indexRadii(draft: TrailDraft): Map<string, number> {
  return new Map(draft.stops.map(stop => [stop.id, stop.radiusM]));
}

function applyRouteChanges(
  content: DraftContent,
  baseDraft: TrailDraft,
  routedDraft: TrailDraft,
): DraftContent {
  const baseRadii = indexRadii(baseDraft);
  const routedRadii = indexRadii(routedDraft);
  const editedLines = baseDraft.guideLines.filter(line => isLineEdited(content, line));
  return {
    ...content,
    stops: content.stops.map(stop =>
      stop.radiusM === baseRadii.get(stop.id)
        ? { ...stop, radiusM: routedRadii.get(stop.id) ?? stop.radiusM }
        : stop,
    ),
    lineTexts: Object.fromEntries(editedLines.map(line => [line.id, content.lineTexts[line.id]])),
  };
}

/**
 * Merges edits made to `baseDraft` during route generation with the radii that it widened.
 * Returns null if `routedDraft` has other changes too, which another device must have made.
 */
export function rebaseOntoRoute(
  content: DraftContent,
  baseDraft: TrailDraft,
  routedDraft: TrailDraft,
): DraftContent | null {
  const expectedContent = applyRouteChanges(toDraftContent(baseDraft), baseDraft, routedDraft);
  return isContentSaved(expectedContent, routedDraft)
    ? applyRouteChanges(content, baseDraft, routedDraft)
    : null;
}
