import { t } from 'i18next';

/** Null at each index that is still to be found. */
export type CollectedLetters = (string | null)[];

const MAX_SPELLED_LETTER_COUNT = 10;

/** For example `_ L _ _ S`. */
export function formatLetters(letters: CollectedLetters): string {
  return letters.map(letter => letter ?? '_').join(' ');
}

export function formatFoundCount(letters: CollectedLetters): string {
  return t('walk.word.foundCount', {
    foundCount: letters.filter(letter => letter !== null).length,
    letterCount: letters.length,
  });
}

/** The letters, or their count where the word is too long for one line. */
export function formatLetterSummary(letters: CollectedLetters): string {
  return letters.length > MAX_SPELLED_LETTER_COUNT
    ? formatFoundCount(letters)
    : formatLetters(letters);
}
