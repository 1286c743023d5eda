import type { GuideLine } from '../model/guide';

interface GuideLineVersions {
  /** What `writeGuideLines` returned for the previous route. */
  previousGenerated: GuideLine[];
  /** The draft's lines, with the organiser's edits. */
  current: GuideLine[];
  /** What `writeGuideLines` returned for the new route. */
  nextGenerated: GuideLine[];
}

/** The new route's lines, with the organiser's text wherever an edited line's id remains. */
export function mergeGuideLines({
  previousGenerated,
  current,
  nextGenerated,
}: GuideLineVersions): GuideLine[] {
  const generatedTexts = new Map(previousGenerated.map(line => [line.id, line.text]));
  const editedLines = current.filter(line => line.text !== generatedTexts.get(line.id));
  const editedTexts = new Map(editedLines.map(line => [line.id, line.text]));
  return nextGenerated.map(line => ({ ...line, text: editedTexts.get(line.id) ?? line.text }));
}
