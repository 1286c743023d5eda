import { createHash } from 'node:crypto';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { HousingStyle, Range } from './housingStyles';

const WING_PROBABILITY = 0.65;
const WING_WIDTH_FRACTION: Range = [0.4, 0.6];
const WING_DEPTH_M: Range = [2, 5];

/** A row of attached houses. x runs along the street from the row's middle, and y away from it. */
interface Block {
  footprints: Point[][];
  widthM: number;
  gapM: number;
}

/** Depends only on `seed`, so that editing one street does not reshape the houses of another. */
function sampleRange(seed: string, [min, max]: Range): number {
  const fraction = createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
  return min + (max - min) * fraction;
}

/** A rectangle from the origin, front wall first, with an optional rear wing on either side. */
function createFootprint(seed: string, widthM: number, depthM: number): Point[] {
  const frontWall: Point[] = [
    [0, 0],
    [widthM, 0],
  ];
  const wingSample = sampleRange(`${seed} wing`, [0, 1]);
  if (wingSample > WING_PROBABILITY) return [...frontWall, [widthM, depthM], [0, depthM]];

  const wingEndM = depthM + sampleRange(`${seed} wing depth`, WING_DEPTH_M);
  const wingSideM = widthM * sampleRange(`${seed} wing width`, WING_WIDTH_FRACTION);
  const isWingOnLeft = wingSample < WING_PROBABILITY / 2;
  const [leftDepthM, rightDepthM] = isWingOnLeft ? [wingEndM, depthM] : [depthM, wingEndM];
  return [
    ...frontWall,
    [widthM, rightDepthM],
    [wingSideM, rightDepthM],
    [wingSideM, leftDepthM],
    [0, leftDepthM],
  ];
}

export function createBlock(seed: string, style: HousingStyle): Block {
  const houseCount = Math.round(sampleRange(`${seed} count`, style.houseCount));
  const houseWidthM = sampleRange(`${seed} width`, style.widthM);
  const depthM = sampleRange(`${seed} depth`, style.depthM);
  const setbackM = sampleRange(`${seed} setback`, style.setbackM);
  const widthM = houseCount * houseWidthM;
  const footprints = Array.from({ length: houseCount }, (_, index) =>
    createFootprint(`${seed} ${index}`, houseWidthM, depthM).map(([x, y]): Point => [
      x + index * houseWidthM - widthM / 2,
      y + setbackM,
    ]),
  );
  return { footprints, widthM, gapM: sampleRange(`${seed} gap`, style.gapM) };
}
