import { t } from 'i18next';

/** Null at each index that is still to be found. */
export type CollectedLetters = (string | null)[];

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
