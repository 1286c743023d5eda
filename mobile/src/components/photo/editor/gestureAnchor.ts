import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import {
  constrainSticker,
  getCentre,
  isOnSticker,
  measureAngleDeg,
  measureDistance,
  offsetPoint,
} from './stickerGeometry';
import type { Point } from './stickerGeometry';

// Worklets are not hoisted: each function here must come after the ones that it calls.

export interface Pointer extends Point {
  id: number;
}

/**
 * The sticker and the pointers at the moment a pointer last went down or up. Movement is measured
 * from it, so the sticker follows from the first point of travel and never jumps.
 */
export interface GestureAnchor {
  sticker: PlacedSticker;
  /** One or two. */
  pointers: Pointer[];
  /** What the first of `pointers` is on. */
  target: 'handle' | 'sticker' | 'background';
}

export function createAnchor(
  sticker: PlacedSticker,
  pointers: Pointer[],
  canvas: Size,
): GestureAnchor {
  'worklet';
  const holdingPointer = pointers.find(pointer => isOnSticker(pointer, sticker, canvas));
  if (!holdingPointer) return { sticker, pointers: pointers.slice(0, 2), target: 'background' };
  const otherPointers = pointers.filter(pointer => pointer !== holdingPointer);
  return { sticker, pointers: [holdingPointer, ...otherPointers].slice(0, 2), target: 'sticker' };
}

function getMidpoint([first, second]: Point[]): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Scales and rotates `sticker` as the segment `start` is scaled and rotated to become `end`. */
function followSegment(sticker: PlacedSticker, start: Point[], end: Point[]): PlacedSticker {
  'worklet';
  // Two pointers can coincide.
  const ratio =
    Math.max(1, measureDistance(end[0], end[1])) / Math.max(1, measureDistance(start[0], start[1]));
  const turnDeg = measureAngleDeg(end[0], end[1]) - measureAngleDeg(start[0], start[1]);
  return constrainSticker({
    ...sticker,
    scale: sticker.scale * ratio,
    rotation: sticker.rotation + turnDeg,
  });
}

function moveCentre(sticker: PlacedSticker, centre: Point, canvas: Size): PlacedSticker {
  'worklet';
  return constrainSticker({ ...sticker, x: centre.x / canvas.width, y: centre.y / canvas.height });
}

/** The anchor's sticker after its pointers have moved to their positions in `currentPointers`. */
export function followPointers(
  { sticker, pointers: start, target }: GestureAnchor,
  currentPointers: Pointer[],
  canvas: Size,
): PlacedSticker {
  'worklet';
  const end = start.map(pointer => currentPointers.find(({ id }) => id === pointer.id) ?? pointer);
  const centre = getCentre(sticker, canvas);
  if (target === 'handle') return followSegment(sticker, [centre, start[0]], [centre, end[0]]);

  const isPinch = start.length === 2;
  const resized = isPinch ? followSegment(sticker, start, end) : sticker;
  if (target === 'sticker') {
    // The part of the sticker that the first pointer holds stays under it.
    const distance = (measureDistance(start[0], centre) * resized.scale) / sticker.scale;
    const angleDeg = measureAngleDeg(start[0], centre) + resized.rotation - sticker.rotation;
    return moveCentre(resized, offsetPoint(end[0], distance, angleDeg), canvas);
  }

  if (!isPinch) return sticker;
  const startMidpoint = getMidpoint(start);
  const endMidpoint = getMidpoint(end);
  const x = centre.x + endMidpoint.x - startMidpoint.x;
  const y = centre.y + endMidpoint.y - startMidpoint.y;
  return moveCentre(resized, { x, y }, canvas);
}
