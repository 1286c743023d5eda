import type { TrailDraft } from '../model/draft';
import { toDraftContent } from './draftContent';
import type { DraftContent, EditableStop } from './draftContent';
import { isLineEdited, parseDraftContent } from './draftValidation';

/** True if saving `content` would not change `draft`. */
export function isContentSaved(content: DraftContent, draft: TrailDraft): boolean {
  const [localInput, serverInput] = [content, toDraftContent(draft)].map(
    candidate => parseDraftContent(candidate, draft.guideLines).data,
  );
  // The schema fixes the key order.
  return localInput !== undefined && JSON.stringify(localInput) === JSON.stringify(serverInput);
}

/** The device's last copy of the server's draft, and the reply that replaces it. */
export interface DraftUpdate {
  cachedDraft: TrailDraft | null;
  latestDraft: TrailDraft;
}

/**
 * The server widens a radius to reach the route, and restores it once the pin is nearer. This
 * copies each such radius into `content`, unless `content` changed it after `baseStops`.
 */
export function applyFittedRadii(
  content: DraftContent,
  baseStops: EditableStop[],
  { cachedDraft, latestDraft }: DraftUpdate,
): DraftContent {
  const baseRadii = new Map(baseStops.map(stop => [stop.id, stop.radiusM]));
  const latestRadii = new Map(latestDraft.stops.map(stop => [stop.id, stop.radiusM]));
  const snaps = [...(cachedDraft?.stopSnaps ?? []), ...latestDraft.stopSnaps];
  const fittedIds = new Set(
    snaps.filter(snap => snap.widenedFromRadiusM !== null).map(snap => snap.stopId),
  );
  const stops = content.stops.map(stop =>
    fittedIds.has(stop.id) && stop.radiusM === baseRadii.get(stop.id)
      ? { ...stop, radiusM: latestRadii.get(stop.id) ?? stop.radiusM }
      : stop,
  );
  return { ...content, stops };
}

/** Omits each submitted text that the server has, so that it cannot hide a later rewording. */
export function omitSavedLineTexts(
  content: DraftContent,
  submittedContent: DraftContent,
  { cachedDraft, latestDraft }: DraftUpdate,
): DraftContent['lineTexts'] {
  const lineTexts = { ...content.lineTexts };
  for (const { id, text } of [...(cachedDraft?.guideLines ?? []), ...latestDraft.guideLines]) {
    if (lineTexts[id] === text && submittedContent.lineTexts[id] === text) delete lineTexts[id];
  }
  return lineTexts;
}

/**
 * Moves `content`, an edit of `cachedDraft`, onto `latestDraft`. Returns null if saving the result
 * would overwrite an edit in `latestDraft`; the results of route generation are not edits.
 */
export function rebaseContent(content: DraftContent, update: DraftUpdate): DraftContent | null {
  const { cachedDraft, latestDraft } = update;
  if (cachedDraft === null) return null;
  const editedLines = cachedDraft.guideLines.filter(line => isLineEdited(content, line));
  const baseContent = toDraftContent(cachedDraft);
  const expectedContent: DraftContent = {
    ...applyFittedRadii(baseContent, baseContent.stops, update),
    lineTexts: Object.fromEntries(editedLines.map(line => [line.id, line.text])),
  };
  if (!isContentSaved(expectedContent, latestDraft)) return null;
  return {
    ...applyFittedRadii(content, baseContent.stops, update),
    lineTexts: Object.fromEntries(editedLines.map(line => [line.id, content.lineTexts[line.id]])),
  };
}
