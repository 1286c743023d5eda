import isDeepEqual from 'fast-deep-equal';
import { mergeGuideLines } from '../directions/mergeGuideLines';
import type { GuideLine } from '../model/guide';

/** Like `mergeGuideLines` for an unchanged route, where added and removed lines also stay so. */
export function refreshGuideLines(versions: Parameters<typeof mergeGuideLines>[0]): GuideLine[] {
  const { previousGenerated, current, nextGenerated } = versions;
  if (isDeepEqual(previousGenerated, nextGenerated)) return current;

  const [previousIds, currentIds, nextIds] = [previousGenerated, current, nextGenerated].map(
    lines => new Set(lines.map(line => line.id)),
  );
  const retainedLines = mergeGuideLines(versions).filter(
    ({ id }) => currentIds.has(id) || !previousIds.has(id),
  );
  const addedLines = current.filter(({ id }) => !previousIds.has(id) && !nextIds.has(id));
  return [...retainedLines, ...addedLines];
}
