import type { Size } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createMotif, createSnowflake, DOT_PATH, SNOWY_FIR } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createPlacement } from '../paths';
import { Repeat } from '../shapes';
import { snowman } from '../stickers/characters';
import {
  createBorderPath,
  divideLength,
  jitterPlacements,
  mirrorPlacements,
  placeAlongEdges,
} from './frameLayout';
import type { FrameProps } from './frameLayout';

const ICICLE: Motif = [
  { d: 'M-11 0H11L2 62Q0 67-2 62Z', color: palette.ice, opacity: 0.92 },
  { d: 'M2 0H11L2 62L0 64Z', color: palette.blue, opacity: 0.4 },
];

function createDriftPath({ width, height }: Size, leftDepth: number, rightDepth: number): string {
  const middleY = height - Math.min(leftDepth, rightDepth) / 2;
  return `M0 ${height}V${height - leftDepth}C${width * 0.2} ${height - leftDepth - 20} ${width * 0.3} ${middleY} ${width / 2} ${middleY}S${width * 0.8} ${height - rightDepth - 20} ${width} ${height - rightDepth}V${height}Z`;
}

export function SnowFrame({ size }: FrameProps): ReactElement {
  const { width, height } = size;
  const icicles = divideLength(width, 27).map((x, index) =>
    createPlacement(x, 12, 0.6 + Math.abs(x / width - 0.5) * 1.1 + 0.25 * Math.sin(index * 2.4)),
  );
  const snowCap = jitterPlacements(
    divideLength(width, 34).map(x => ({ x, y: 2 })),
    4,
    2.9,
  );
  const flakes = mirrorPlacements(
    size,
    divideLength(height - 300, 105).map(y => ({ x: 36, y: y + 110 })),
  );
  return (
    <>
      <Path d={createBorderPath(size, 9, 1)} fill={palette.white} />
      <Repeat motif={ICICLE} at={icicles} />
      <Repeat motif={createMotif(DOT_PATH, palette.white)} at={snowCap} />
      <Repeat motif={createSnowflake(palette.white)} at={jitterPlacements(flakes, 16, 0.42)} />
      <Repeat
        motif={createMotif(DOT_PATH, palette.white)}
        at={jitterPlacements(placeAlongEdges(size, 56, 40), 44, 0.32)}
      />
      <Path d={createDriftPath(size, 92, 104)} fill={palette.snowShadow} />
      <Repeat motif={SNOWY_FIR} at={[createPlacement(108, height - 52, 0.85)]} />
      <Repeat motif={SNOWY_FIR} at={[createPlacement(48, height - 54, 1.35)]} />
      <Path d={createDriftPath(size, 62, 54)} fill={palette.white} />
      <G transform={`translate(${width - 160} ${height - 182}) scale(1.3)`}>{snowman}</G>
    </>
  );
}
