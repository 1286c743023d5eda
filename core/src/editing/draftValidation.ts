import type { z } from 'zod';
import { draftInputSchema } from '../model/draft';
import type { DraftInput } from '../model/draft';
import type { GuideLine } from '../model/guide';
import { toStop } from './draftContent';
import type { DraftContent } from './draftContent';

/** A form of the editor that holds a value which the server would refuse. */
export type FieldProblem =
  | { code: 'detailsInvalid' }
  | { code: 'wordInvalid' }
  | { code: 'stopInvalid'; stopId: string }
  | { code: 'guideLineInvalid'; lineId: string };

export function applyLineTexts(content: DraftContent, serverLines: GuideLine[]): GuideLine[] {
  return serverLines.map(line =>
    line.id in content.lineTexts ? { ...line, text: content.lineTexts[line.id] } : line,
  );
}

export function isLineEdited({ lineTexts }: DraftContent, serverLine: GuideLine): boolean {
  const text: string | undefined = lineTexts[serverLine.id];
  return text !== undefined && text.trim().normalize('NFC') !== serverLine.text;
}

/** Builds the body of `PUT /trails/:id`. It omits `guideLines` unless one of them was edited. */
export function parseDraftContent(
  content: DraftContent,
  serverLines: GuideLine[],
): z.ZodSafeParseResult<DraftInput> {
  const hasEditedLine = serverLines.some(line => isLineEdited(content, line));
  return draftInputSchema.safeParse({
    ...content,
    // Without a centre the server places the trail's pin from its stops.
    centre: content.stops.length > 0 ? null : content.centre,
    magicWord: content.magicWord.trim() || null,
    treatText: content.treatText.trim() || null,
    stops: content.stops.map(toStop),
    guideLines: hasEditedLine ? applyLineTexts(content, serverLines) : undefined,
  });
}

/** Each form appears once, however many of its fields are invalid. */
export function findInvalidFields(content: DraftContent, serverLines: GuideLine[]): FieldProblem[] {
  function toFieldProblem({ path: [field, index] }: z.core.$ZodIssue): FieldProblem {
    if (typeof index !== 'number') {
      const isWordField = field === 'magicWord' || field === 'treatText';
      return { code: isWordField ? 'wordInvalid' : 'detailsInvalid' };
    }
    return field === 'stops'
      ? { code: 'stopInvalid', stopId: content.stops[index].id }
      : { code: 'guideLineInvalid', lineId: serverLines[index].id };
  }

  const problems = parseDraftContent(content, serverLines).error?.issues.map(toFieldProblem) ?? [];
  return [...new Map(problems.map(problem => [JSON.stringify(problem), problem])).values()];
}
