import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import { clamp } from 'react-native-reanimated';
import { getBaseSide } from '../composition/stickerLayout';

// Worklets are not hoisted: each function here must come after the ones that it calls.

/** In points, from the canvas's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export const MIN_SCALE = 0.25;
export const MAX_SCALE = 3;

/** A sticker's centre stays this fraction of the photo away from each edge. */
const EDGE_MARGIN = 0.04;
/** However small a sticker is, its box stays large enough for a gloved finger. */
const MIN_BOX_SIDE = 64;
const HANDLE_TOUCH_RADIUS = 30;
const CORNER_ANGLES_DEG = [45, 135, -45, -135];

export function measureDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function measureAngleDeg(start: Point, end: Point): number {
  'worklet';
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function offsetPoint(origin: Point, distance: number, angleDeg: number): Point {
  'worklet';
  const angle = (angleDeg * Math.PI) / 180;
  return { x: origin.x + distance * Math.cos(angle), y: origin.y + distance * Math.sin(angle) };
}

export function getCentre(sticker: PlacedSticker, canvas: Size): Point {
  'worklet';
  return { x: sticker.x * canvas.width, y: sticker.y * canvas.height };
}

export function getBoxSide(sticker: PlacedSticker, canvas: Size): number {
  'worklet';
  return Math.max(MIN_BOX_SIDE, getBaseSide(canvas) * sticker.scale);
}

/** Keeps the sticker on the photo, within the scale limits, with a rotation from -180 to 180. */
export function constrainSticker(sticker: PlacedSticker): PlacedSticker {
  'worklet';
  return {
    ...sticker,
    x: clamp(sticker.x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(sticker.y, EDGE_MARGIN, 1 - EDGE_MARGIN),
    scale: clamp(sticker.scale, MIN_SCALE, MAX_SCALE),
    rotation: sticker.rotation - 360 * Math.round(sticker.rotation / 360),
  };
}

export function isOnSticker(point: Point, sticker: PlacedSticker, canvas: Size): boolean {
  'worklet';
  const centre = getCentre(sticker, canvas);
  const angleDeg = measureAngleDeg(centre, point) - sticker.rotation;
  const { x, y } = offsetPoint({ x: 0, y: 0 }, measureDistance(centre, point), angleDeg);
  return Math.max(Math.abs(x), Math.abs(y)) <= getBoxSide(sticker, canvas) / 2;
}

/** Prefers the nearest centre to the front sticker: a hat's box covers the glasses below it. */
export function findStickerAt(
  point: Point,
  stickers: PlacedSticker[],
  canvas: Size,
): PlacedSticker | undefined {
  'worklet';
  let nearestSticker: PlacedSticker | undefined;
  let nearestDistance = Infinity;
  for (const sticker of stickers) {
    const distance = measureDistance(point, getCentre(sticker, canvas));
    if (distance <= nearestDistance && isOnSticker(point, sticker, canvas)) {
      nearestSticker = sticker;
      nearestDistance = distance;
    }
  }
  return nearestSticker;
}

/** The box's corner in the direction `cornerAngleDeg`, moved onto the canvas if it is outside. */
export function getHandlePosition(
  sticker: PlacedSticker,
  canvas: Size,
  cornerAngleDeg: number,
): Point {
  'worklet';
  const halfDiagonal = getBoxSide(sticker, canvas) * Math.SQRT1_2;
  const corner = offsetPoint(
    getCentre(sticker, canvas),
    halfDiagonal,
    sticker.rotation + cornerAngleDeg,
  );
  return { x: clamp(corner.x, 0, canvas.width), y: clamp(corner.y, 0, canvas.height) };
}

/** The angle of the first corner that is on the canvas, or else of the one that is least outside. */
export function chooseHandleCorner(sticker: PlacedSticker, canvas: Size): number {
  'worklet';
  const centre = getCentre(sticker, canvas);
  const distances = CORNER_ANGLES_DEG.map(angleDeg =>
    Math.round(measureDistance(centre, getHandlePosition(sticker, canvas, angleDeg))),
  );
  return CORNER_ANGLES_DEG[distances.indexOf(Math.max(...distances))];
}

export function isOnHandle(point: Point, sticker: PlacedSticker, canvas: Size): boolean {
  'worklet';
  const handle = getHandlePosition(sticker, canvas, chooseHandleCorner(sticker, canvas));
  return measureDistance(point, handle) <= HANDLE_TOUCH_RADIUS;
}
