import type { Size } from '@glimmerlane/core/photo/size';
import { createSequence, nestPlacements, repeatPath } from '../paths';
import type { Placement } from '../paths';

/** Frames are drawn in units in which the photo's short edge has this length. */
export const FRAME_SHORT_EDGE = 600;

/** A frame repeats its motifs to fill `size`, so no orientation stretches it. */
export interface FrameProps {
  size: Size;
  trailName: string;
  year: number;
}

/** Starts at a corner. In its coordinates x runs clockwise along the edge and y points inwards. */
interface Edge extends Placement {
  length: number;
}

/** Top, right, bottom and left, which start at the top left corner and follow clockwise. */
export function listEdges({ width, height }: Size, inset: number): Edge[] {
  return [
    { x: inset, y: inset, rotation: 0, length: width - 2 * inset },
    { x: width - inset, y: inset, rotation: 90, length: height - 2 * inset },
    { x: width - inset, y: height - inset, rotation: 180, length: width - 2 * inset },
    { x: inset, y: height - inset, rotation: 270, length: height - 2 * inset },
  ];
}

/** The centres of the equal intervals, each about `spacing` long, that fill `length`. */
export function divideLength(length: number, spacing: number): number[] {
  const count = Math.max(1, Math.round(length / spacing));
  return createSequence(count, index => ((index + 0.5) * length) / count);
}

/** Placements on all four edges, leaving `cornerGap` free at each end of each. */
export function placeAlongEdges(
  size: Size,
  inset: number,
  spacing: number,
  cornerGap = 0,
): Placement[] {
  return listEdges(size, inset).flatMap(edge =>
    nestPlacements(
      [edge],
      divideLength(edge.length - 2 * cornerGap, spacing).map(x => ({ x: x + cornerGap, y: 0 })),
    ),
  );
}

/** A line along all four edges, made of arcs whose depths take the values of `depths` in turn. */
export function createWavePath(
  size: Size,
  inset: number,
  spacing: number,
  depths: number[],
): string {
  return listEdges(size, inset)
    .map(edge => {
      const centres = divideLength(edge.length, spacing);
      const arcs = centres.map(
        (x, index) => `Q${x} ${2 * depths[index % depths.length]} ${x + centres[0]} 0`,
      );
      return repeatPath(`M0 0${arcs.join('')}`, [edge]);
    })
    .join('');
}

/** An anticlockwise rounded rectangle. */
export function createWindowPath(
  { width, height }: Size,
  inset: number,
  radius: number,
  bottomInset = inset,
): string {
  const right = width - inset;
  const bottom = height - bottomInset;
  const arc = `A${radius} ${radius} 0 0 0`;
  return [
    `M${inset + radius} ${inset}${arc} ${inset} ${inset + radius}`,
    `V${bottom - radius}${arc} ${inset + radius} ${bottom}`,
    `H${right - radius}${arc} ${right} ${bottom - radius}`,
    `V${inset + radius}${arc} ${right - radius} ${inset}Z`,
  ].join('');
}

/** Covers the whole photo except a rounded window. */
export function createBorderPath(
  size: Size,
  inset: number,
  radius: number,
  bottomInset = inset,
): string {
  return `M0 0H${size.width}V${size.height}H0Z${createWindowPath(size, inset, radius, bottomInset)}`;
}

/** Moves each placement by up to `distance` and varies its scale, identically on every render. */
export function jitterPlacements(
  placements: Placement[],
  distance: number,
  scale: number,
): Placement[] {
  return placements.map(({ x, y }, index) => ({
    x: x + distance * Math.sin(index * 2.4),
    y: y + distance * Math.cos(index * 4.1),
    scale: scale * (1 + 0.35 * Math.sin(index * 1.9)),
  }));
}

/** Adds the reflection of each placement in the photo's vertical centre line. */
export function mirrorPlacements({ width }: Size, placements: Placement[]): Placement[] {
  return [
    ...placements,
    ...placements.map(placement => ({ ...placement, x: width - placement.x })),
  ];
}
