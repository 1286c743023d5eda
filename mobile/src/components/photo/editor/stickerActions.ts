import {
  bringStickerToFront,
  removeSticker,
  replaceSticker,
} from '@glimmerlane/core/photo/decoration';
import type { Decoration, PlacedSticker } from '@glimmerlane/core/photo/decoration';
import { constrainSticker } from './stickerGeometry';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;
const ROTATION_STEP_DEG = 15;

type StickerAction = (decoration: Decoration, sticker: PlacedSticker) => Decoration;

function createAdjustment(
  getChanges: (sticker: PlacedSticker) => Partial<PlacedSticker>,
): StickerAction {
  return (decoration, sticker) =>
    replaceSticker(decoration, constrainSticker({ ...sticker, ...getChanges(sticker) }));
}

/** What a screen reader offers in place of the gestures. */
export const STICKER_ACTIONS = {
  moveLeft: createAdjustment(({ x }) => ({ x: x - MOVE_STEP })),
  moveRight: createAdjustment(({ x }) => ({ x: x + MOVE_STEP })),
  moveUp: createAdjustment(({ y }) => ({ y: y - MOVE_STEP })),
  moveDown: createAdjustment(({ y }) => ({ y: y + MOVE_STEP })),
  enlarge: createAdjustment(({ scale }) => ({ scale: scale * SCALE_STEP })),
  shrink: createAdjustment(({ scale }) => ({ scale: scale / SCALE_STEP })),
  rotateLeft: createAdjustment(({ rotation }) => ({ rotation: rotation - ROTATION_STEP_DEG })),
  rotateRight: createAdjustment(({ rotation }) => ({ rotation: rotation + ROTATION_STEP_DEG })),
  bringToFront: (decoration, { key }): Decoration => bringStickerToFront(decoration, key),
  remove: (decoration, { key }): Decoration => removeSticker(decoration, key),
} satisfies Record<string, StickerAction>;

export type StickerActionName = keyof typeof STICKER_ACTIONS;

export const STICKER_ACTION_NAMES = Object.keys(STICKER_ACTIONS) as StickerActionName[];
