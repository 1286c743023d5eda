import anyAscii from 'any-ascii';

/** Words that Flite's lexicon mispronounces. */
const RESPELLINGS = new Map([
  ["haven't", 'havvent'],
  ['lead', 'leed'],
  ['marvellous', 'marvelous'],
  ['peekaboo', 'peek a boo'],
  ["we're", 'weir'],
]);

/** Flite reads ASCII only, so other letters are transliterated. */
export function respellForFlite(text: string): string {
  return anyAscii(text)
    .replace(/\bLED(s?)\b/g, 'ell ee dee$1')
    .replace(/[a-z]+(?:'[a-z]+)?/gi, word => RESPELLINGS.get(word.toLowerCase()) ?? word);
}
