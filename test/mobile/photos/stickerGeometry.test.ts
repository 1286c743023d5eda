import {
  createAnchor,
  followPointers,
} from '@glimmerlane/mobile/src/components/photo/editor/gestureAnchor';
import {
  chooseHandleCorner,
  findStickerAt,
  getCentre,
  getHandlePosition,
  isOnHandle,
  MAX_SCALE,
  MIN_SCALE,
} from '@glimmerlane/mobile/src/components/photo/editor/stickerGeometry';
import fc from 'fast-check';
import { createSticker } from '../../support/sampleOwnPhoto';

const CANVAS = { width: 300, height: 400 };

const createRange = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const stickerArbitrary = fc
  .record({
    x: createRange(0.04, 0.96),
    y: createRange(0.04, 0.96),
    scale: createRange(MIN_SCALE, MAX_SCALE),
    rotation: createRange(-179, 179),
  })
  .map(createSticker);
const pointersArbitrary = fc
  .array(
    fc.record({ x: fc.integer({ min: -500, max: 900 }), y: fc.integer({ min: -500, max: 900 }) }),
    { minLength: 1, maxLength: 3 },
  )
  .map(points => points.map((point, id) => ({ ...point, id })));

test('pointers that have not moved leave the sticker unchanged', () => {
  const coincidentPointers = [0, 1].map(id => ({ id, x: 150, y: 200 }));
  fc.assert(
    fc.property(stickerArbitrary, pointersArbitrary, (sticker, pointers) => {
      const result = followPointers(createAnchor(sticker, pointers, CANVAS), pointers, CANVAS);
      for (const name of ['x', 'y', 'scale', 'rotation'])
        expect(result[name]).toBeCloseTo(sticker[name], 6);
    }),
    { examples: [[createSticker(), coincidentPointers]] },
  );
});

test('no gesture moves a sticker off the photo or beyond the scale limits', () => {
  fc.assert(
    fc.property(stickerArbitrary, pointersArbitrary, pointersArbitrary, (sticker, start, end) => {
      const { x, y, scale } = followPointers(createAnchor(sticker, start, CANVAS), end, CANVAS);
      expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5);
      expect(scale).toBeGreaterThanOrEqual(MIN_SCALE);
      expect(scale).toBeLessThanOrEqual(MAX_SCALE);
    }),
  );
});

test('the handle is always on the photo', () => {
  fc.assert(
    fc.property(stickerArbitrary, sticker => {
      const { x, y } = getHandlePosition(sticker, CANVAS, chooseHandleCorner(sticker, CANVAS));
      expect(Math.min(x, y, CANVAS.width - x, CANVAS.height - y)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the handle never covers the centre of its sticker', () => {
  fc.assert(
    fc.property(stickerArbitrary, sticker => {
      expect(isOnHandle(getCentre(sticker, CANVAS), sticker, CANVAS)).toBe(false);
    }),
  );
});

test('a pinch away from the sticker scales it about its own centre', () => {
  const createPointers = (left, right) => [left, right].map((x, id) => ({ id, x, y: 20 }));
  const anchor = createAnchor(createSticker(), createPointers(40, 80), CANVAS);

  expect(followPointers(anchor, createPointers(20, 100), CANVAS)).toMatchObject({
    x: 0.5,
    y: 0.5,
    scale: 2,
  });
});

test('a small sticker behind a large one can still be picked', () => {
  const glasses = createSticker({ key: 1, y: 0.6, scale: MIN_SCALE });
  const hat = createSticker({ key: 2, y: 0.4, scale: MAX_SCALE });

  expect(findStickerAt({ x: 175, y: 240 }, [glasses, hat], CANVAS)).toBe(glasses);
});
