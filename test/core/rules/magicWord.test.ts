import {
  getCollectedLetters,
  isCorrectGuess,
  splitLetters,
} from '@glimmerlane/core/rules/magicWord';
import { expect, test } from 'vitest';

test.each([
  ['JOY', ' joy '],
  ['NOËL', 'noe\u0308l'],
  ['ΦΩΣ', 'φως'],
  ['İYİ', 'iyi'],
  ['GRÜSSE', 'grüße'],
])('the word %s accepts the guess "%s"', (word, guess) => {
  expect(isCorrectGuess(word, guess)).toBe(true);
});

test('a different word is not a correct guess', () => {
  expect(isCorrectGuess('JOY', 'toy')).toBe(false);
});

test('a combining accent stays with its letter', () => {
  expect(splitLetters('noe\u0308l')).toEqual(['N', 'O', 'Ë', 'L']);
});

test('only the letters of visited stops are collected', () => {
  const stops = [
    { id: 'first', letterIndex: 2 },
    { id: 'second', letterIndex: 0 },
    { id: 'third', letterIndex: 1 },
  ];

  expect(getCollectedLetters({ magicWord: 'joy', stops }, ['first'])).toEqual([null, null, 'Y']);
});
