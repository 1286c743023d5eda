/** Splits a word into upper-case letters; combining marks stay with their base letter. */
export function splitLetters(word: string | null): string[] {
  const letters = (word ?? '').normalize('NFC').match(/\p{L}\p{M}*/gu) ?? [];
  return letters.map(letter => {
    const upperCase = letter.toUpperCase();
    // "ß" becomes "SS", which would not fit one position.
    return upperCase.length === letter.length ? upperCase : letter;
  });
}

function foldCase(text: string): string {
  // Lower-casing "İ" adds U+0307, which a typed "i" lacks.
  return text
    .trim()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .toUpperCase()
    .normalize('NFC');
}

export function isCorrectGuess(word: string, guess: string): boolean {
  return foldCase(word) === foldCase(guess);
}

/** The word's letters, with null at each index whose stop is unvisited. */
export function getCollectedLetters(
  trail: { magicWord: string | null; stops: { id: string; letterIndex: number | null }[] },
  visitedStopIds: string[],
): (string | null)[] {
  const visitedStops = trail.stops.filter(stop => visitedStopIds.includes(stop.id));
  const collectedIndexes = new Set(visitedStops.map(stop => stop.letterIndex));
  return splitLetters(trail.magicWord).map((letter, index) =>
    collectedIndexes.has(index) ? letter : null,
  );
}
