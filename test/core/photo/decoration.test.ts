import { LIMITS } from '@glimmerlane/core/model/limits';
import {
  addSticker,
  bringStickerToFront,
  EMPTY_DECORATION,
  removeSticker,
} from '@glimmerlane/core/photo/decoration';
import { createEditHistory, reduceEditHistory } from '@glimmerlane/core/photo/editHistory';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const addStar = decoration => addSticker(decoration, 'star');

const editsArbitrary = fc.array(
  fc.oneof(
    fc.constant(addStar),
    fc.nat(5).map(key => decoration => removeSticker(decoration, key)),
    fc.nat(5).map(key => decoration => bringStickerToFront(decoration, key)),
  ),
  { maxLength: 40 },
);

function applyActions(actions) {
  return actions.reduce(reduceEditHistory, createEditHistory(EMPTY_DECORATION));
}

test('sticker keys stay unique through any edits', () => {
  fc.assert(
    fc.property(editsArbitrary, edits => {
      const { stickers } = applyActions(edits).present;
      expect(new Set(stickers.map(({ key }) => key)).size).toBe(stickers.length);
    }),
  );
});

test('a new sticker does not land on the previous one', () => {
  const [first, second] = applyActions([addStar, addStar]).present.stickers;

  expect([second.x, second.y]).not.toEqual([first.x, first.y]);
});

test('no sticker is added beyond the limit', () => {
  const { stickers } = applyActions(Array(LIMITS.maxStickerCount + 1).fill(addStar)).present;

  expect(stickers).toHaveLength(LIMITS.maxStickerCount);
});

test('undoing every edit restores the initial decoration', () => {
  fc.assert(
    fc.property(editsArbitrary, edits => {
      expect(applyActions([...edits, ...edits.map(() => 'undo')]).present).toBe(EMPTY_DECORATION);
    }),
  );
});

test('redo reverses any number of undos', () => {
  fc.assert(
    fc.property(editsArbitrary, fc.nat(50), (edits, count) => {
      const roundTrip = [...Array(count).fill('undo'), ...Array(count).fill('redo')];
      expect(applyActions([...edits, ...roundTrip])).toEqual(applyActions(edits));
    }),
  );
});

test('an edit after an undo discards the redo history', () => {
  expect(applyActions([addStar, 'undo', addStar]).future).toEqual([]);
});

test('an edit that changes nothing adds no undo step', () => {
  expect(applyActions([decoration => ({ ...decoration })]).past).toEqual([]);
});
