import type { Sticker } from '@glimmerlane/core/model/photo';
import type { Size } from '@glimmerlane/core/photo/size';

/** The side of a sticker at scale 1, as a fraction of the photo's short edge. */
const BASE_SIDE_FRACTION = 0.28;

type StickerTransform = [
  { translateX: number },
  { translateY: number },
  { rotate: string },
  { scale: number },
];

export function getBaseSide(canvas: Size): number {
  'worklet';
  return Math.min(canvas.width, canvas.height) * BASE_SIDE_FRACTION;
}

/** Positions a square of the base side that is laid out at the canvas's origin. */
export function getStickerTransform(sticker: Sticker, canvas: Size): StickerTransform {
  'worklet';
  const halfSide = getBaseSide(canvas) / 2;
  return [
    { translateX: sticker.x * canvas.width - halfSide },
    { translateY: sticker.y * canvas.height - halfSide },
    { rotate: `${sticker.rotation}deg` },
    { scale: sticker.scale },
  ];
}
