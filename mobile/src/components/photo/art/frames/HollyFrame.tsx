import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import { BERRIES, createFirSprig, HOLLY_LEAF } from '../motifs';
import { palette } from '../palette';
import { createPlacement, nestPlacements } from '../paths';
import { Repeat, Stroke } from '../shapes';
import { createBorderPath, createWindowPath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const CORNER_FIRS = [
  createPlacement(40, 0, 1.2, 2),
  createPlacement(0, 40, 1.2, 88),
  createPlacement(10, 10, 1.05, 24),
  createPlacement(10, 10, 1.05, 66),
];
const CORNER_LEAVES = [
  createPlacement(14, 8, 1, -2),
  createPlacement(8, 14, 1, 92),
  createPlacement(12, 12, 0.85, 45),
  createPlacement(8, 8, 0.5, -60),
  createPlacement(8, 8, 0.5, 150),
];

export function HollyFrame({ size }: FrameProps): ReactElement {
  const corners = listEdges(size, 32);
  return (
    <>
      <Path d={createBorderPath(size, 44, 24)} fill={palette.cream} />
      <Stroke d={createWindowPath(size, 44, 24)} color={palette.darkGold} width={4} />
      <Path d={createBorderPath(size, 8, 8)} fill={palette.darkRed} />
      <Repeat motif={createFirSprig(palette.pine)} at={nestPlacements(corners, CORNER_FIRS)} />
      <Repeat motif={HOLLY_LEAF} at={nestPlacements(corners, CORNER_LEAVES)} />
      <Repeat
        motif={BERRIES}
        at={listEdges(size, 44).map(({ x, y }) => createPlacement(x, y, 1.1))}
      />
      <HollySprigs
        at={nestPlacements(placeAlongEdges(size, 26, 100, 172), [createPlacement(0, 0, 0.48, 180)])}
      />
    </>
  );
}
