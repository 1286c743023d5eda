import { isChapterFolded, listChapters } from '@glimmerlane/core/rules/story';
import { expect, test } from 'vitest';

const chapters = listChapters([
  { id: 'a', name: 'First', chapterText: 'Once' },
  { id: 'b', name: 'Second', chapterText: null },
  { id: 'c', name: 'Third', chapterText: 'Then' },
]);

test('a stop without a chapter takes no chapter number', () => {
  expect(chapters).toMatchObject([
    { stopId: 'a', number: 1 },
    { stopId: 'c', number: 2 },
  ]);
});

test.each([
  { readStopIds: [], expected: true },
  { readStopIds: ['a'], expected: false },
  { readStopIds: ['c'], expected: false },
])('with $readStopIds read, chapter 2 is folded: $expected', ({ readStopIds, expected }) => {
  expect(isChapterFolded(chapters[1], chapters, readStopIds)).toBe(expected);
});
