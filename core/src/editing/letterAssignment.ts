import { splitLetters } from '../rules/magicWord';
import type { DraftContent, EditableStop } from './draftContent';

/** The `letterIndex` of each stop, in stop order. */
type Assignment = (number | null)[];

function getAssignment(stops: EditableStop[]): Assignment {
  return stops.map(stop => stop.letterIndex);
}

/** Unchanged stops keep their identity, so their list rows do not render again. */
function applyAssignment(content: DraftContent, assignment: Assignment): DraftContent {
  const stops = content.stops.map((stop, index) =>
    stop.letterIndex === assignment[index] ? stop : { ...stop, letterIndex: assignment[index] },
  );
  return { ...content, stops };
}

/** Spaces the letters evenly, with the last letter at the last stop. */
function computeEvenAssignment({ magicWord, stops }: DraftContent): Assignment {
  const assignedCount = Math.min(splitLetters(magicWord).length, stops.length);
  const assignment: Assignment = stops.map(() => null);
  for (let letterIndex = 0; letterIndex < assignedCount; letterIndex++) {
    assignment[Math.floor(((letterIndex + 1) * stops.length) / assignedCount) - 1] = letterIndex;
  }
  return assignment;
}

/** Keeps each letter that has a stop, and gives the others to the first stops without one. */
function completeAssignment({ magicWord, stops }: DraftContent): Assignment {
  const letterIndexes = [...splitLetters(magicWord).keys()];
  const assignment = getAssignment(stops).map(letterIndex =>
    letterIndex !== null && letterIndex < letterIndexes.length ? letterIndex : null,
  );
  const unassignedIndexes = letterIndexes.filter(letterIndex => !assignment.includes(letterIndex));
  return assignment.map(letterIndex => letterIndex ?? unassignedIndexes.shift() ?? null);
}

export function areLettersSpreadEvenly(content: DraftContent): boolean {
  const evenAssignment = computeEvenAssignment(content);
  return content.stops.every((stop, index) => stop.letterIndex === evenAssignment[index]);
}

export function spreadLetters(content: DraftContent): DraftContent {
  return applyAssignment(content, computeEvenAssignment(content));
}

/** Assigns letters after the word or the stop list changed. A manual assignment is preserved. */
export function updateLetters(previous: DraftContent, next: DraftContent): DraftContent {
  return areLettersSpreadEvenly(previous)
    ? spreadLetters(next)
    : applyAssignment(next, completeAssignment(next));
}

/** If the stop already has a letter, that letter goes to the stop that had `letterIndex`. */
export function assignLetter(
  content: DraftContent,
  letterIndex: number,
  stopId: string,
): DraftContent {
  const targetStop = content.stops.find(stop => stop.id === stopId);
  if (!targetStop) return content;
  const assignment = content.stops.map(stop => {
    if (stop === targetStop) return letterIndex;
    return stop.letterIndex === letterIndex ? targetStop.letterIndex : stop.letterIndex;
  });
  return applyAssignment(content, assignment);
}
