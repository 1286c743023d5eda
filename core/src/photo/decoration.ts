import { z } from 'zod';
import { LIMITS } from '../model/limits';
import { NO_FRAME_ID, stickerSchema } from '../model/photo';

/** `key` tells apart stickers that share one artwork. */
const placedStickerSchema = stickerSchema.extend({ key: z.number() });
export type PlacedSticker = z.infer<typeof placedStickerSchema>;

/** `stickers` are in drawing order, so the last is in front. */
export const decorationSchema = z.object({
  frameId: z.string(),
  stickers: z.array(placedStickerSchema),
});
export type Decoration = z.infer<typeof decorationSchema>;

export const EMPTY_DECORATION: Decoration = { frameId: NO_FRAME_ID, stickers: [] };

/** A new sticker takes the first free position, so that it does not hide the previous one. */
const INITIAL_POSITIONS = [
  { x: 0.5, y: 0.5 },
  { x: 0.3, y: 0.35 },
  { x: 0.7, y: 0.35 },
  { x: 0.3, y: 0.65 },
  { x: 0.7, y: 0.65 },
];

export function canAddSticker({ stickers }: Decoration): boolean {
  return stickers.length < LIMITS.maxStickerCount;
}

export function getNextStickerKey({ stickers }: Decoration): number {
  return Math.max(0, ...stickers.map(sticker => sticker.key)) + 1;
}

export function addSticker(decoration: Decoration, artworkId: string): Decoration {
  if (!canAddSticker(decoration)) return decoration;
  const { stickers } = decoration;
  const position =
    INITIAL_POSITIONS.find(({ x, y }) => !stickers.some(other => other.x === x && other.y === y)) ??
    INITIAL_POSITIONS[stickers.length % INITIAL_POSITIONS.length];
  const key = getNextStickerKey(decoration);
  const sticker = { key, id: artworkId, ...position, scale: 1, rotation: 0 };
  return { ...decoration, stickers: [...stickers, sticker] };
}

export function replaceSticker(decoration: Decoration, sticker: PlacedSticker): Decoration {
  const stickers = decoration.stickers.map(other => (other.key === sticker.key ? sticker : other));
  return { ...decoration, stickers };
}

export function removeSticker(decoration: Decoration, key: number): Decoration {
  return { ...decoration, stickers: decoration.stickers.filter(sticker => sticker.key !== key) };
}

export function bringStickerToFront(decoration: Decoration, key: number): Decoration {
  const sticker = decoration.stickers.find(other => other.key === key);
  if (!sticker) return decoration;
  return { ...decoration, stickers: [...removeSticker(decoration, key).stickers, sticker] };
}
