import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import { BERRIES, createFirSprig, HOLLY_LEAF } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createPlacement, nestPlacements } from '../paths';
import { Repeat, Stroke } from '../shapes';
import { createBorderPath, createWindowPath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const CORNER_FIRS = [createPlacement(58, -6, 0.86, 0), createPlacement(-6, 58, 0.86, 90)];
const CORNER_LEAVES = [
  createPlacement(18, 4, 0.86, -2),
  createPlacement(4, 18, 0.86, 92),
  createPlacement(20, 20, 0.66, 45),
];

// The pale edge separates each leaf from the fir and from the photo.
const EDGED_LEAF: Motif = [
  { d: HOLLY_LEAF[0].d, color: palette.cream, strokeWidth: 8 },
  ...HOLLY_LEAF,
];

export function HollyFrame({ size }: FrameProps): ReactElement {
  const corners = listEdges(size, 32);
  return (
    <>
      <Path d={createBorderPath(size, 44, 24)} fill={palette.cream} />
      <Stroke d={createWindowPath(size, 44, 24)} color={palette.darkGold} width={4} />
      <Path d={createBorderPath(size, 8, 8)} fill={palette.darkRed} />
      <Repeat motif={createFirSprig(palette.pine)} at={nestPlacements(corners, CORNER_FIRS)} />
      {CORNER_LEAVES.map(leaf => (
        <Repeat key={leaf.rotation} motif={EDGED_LEAF} at={nestPlacements(corners, [leaf])} />
      ))}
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
