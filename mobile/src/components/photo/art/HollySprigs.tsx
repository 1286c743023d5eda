import type { ReactElement } from 'react';
import { BERRIES, HOLLY_LEAF } from './motifs';
import { createPlacement, nestPlacements } from './paths';
import type { Placement } from './paths';
import { Repeat } from './shapes';

const LEAF_PLACEMENTS = [createPlacement(0, 0, 1, -20), createPlacement(0, 0, 1, -160)];

/** Two leaves and three berries, 190 wide, at each placement. */
export function HollySprigs({ at }: { at: Placement[] }): ReactElement {
  return (
    <>
      <Repeat motif={HOLLY_LEAF} at={nestPlacements(at, LEAF_PLACEMENTS)} />
      <Repeat motif={BERRIES} at={nestPlacements(at, [createPlacement(0, 0, 1.2)])} />
    </>
  );
}
