import { normalizeText, splitSentences } from '@glimmerlane/server/speech/normalizeText';
import { respellForFlite } from '@glimmerlane/server/speech/respellForFlite';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['No. 12 Church Rd', 'number 12 Church Road'],
  ['Visit St. Mary’s', "Visit Saint Mary's"],
  ['into St Basils Cres', 'into Saint Basils Crescent'],
  ['Go up High St. Then stop.', 'Go up High Street. Then stop.'],
  ['Dr. Jones of Elm Dr', 'Doctor Jones of Elm Drive'],
  ['50 m or 2km or ten metres', '50 meters or 2 kilometers or ten meters'],
  ['the A467', 'the Ay 4 6 7'],
  ['£1, £2.50 or £3.00', '1 pound, 2 pounds 50 or 3 pounds'],
  ['Ho ho ho!', 'Ho, ho, ho!'],
  ['Mr. & Mrs. Claus', 'Mr and Mrs Claus'],
  ['Lights 🎄❄️ ahead ✨!', 'Lights ahead!'],
  ['Chapter One\n\nIt snowed.', 'Chapter One. It snowed.'],
  ['<break/> [[x]]', 'break x'],
])('normalizeText rewrites %j as %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['Turn left. Ho, ho, ho!', ['Turn left.', 'Ho, ho, ho!']],
  ["'Go!' said Pip. We went.", ["'Go!' said Pip.", 'We went.']],
  ['J. Smith walked 1.5 miles.', ['J. Smith walked 1.5 miles.']],
  ['... ?!', []],
])('splitSentences splits %j', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test('splitSentences bounds the length of a sentence and loses no letter', () => {
  const textArbitrary = fc
    .array(fc.integer({ min: 1, max: 400 }))
    .map(lengths => lengths.map(length => 'x'.repeat(length)).join(' '));
  fc.assert(
    fc.property(textArbitrary, text => {
      const sentences = splitSentences(text);
      expect(sentences.filter(sentence => sentence.length > 240)).toEqual([]);
      expect(sentences.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});

test.each([
  ['Café Tŷ São João', 'Cafe Ty Sao Joao'],
  ['Москва', 'Moskva'],
  ["I'll lead, as a leader", "I'll leed, as a leader"],
])('respellForFlite rewrites %j as %j', (text, expected) => {
  expect(respellForFlite(text)).toBe(expected);
});
