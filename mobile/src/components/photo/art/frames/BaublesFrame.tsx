import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { BERRIES, createBauble, createFirSprig, createMotif, RED_BOW } from '../motifs';
import { palette } from '../palette';
import { createPlacement, createStarPath, nestPlacements } from '../paths';
import { Alternate, Repeat, Stroke } from '../shapes';
import {
  createWindowPath,
  divideLength,
  jitterPlacements,
  listEdges,
  mirrorPlacements,
} from './frameLayout';
import type { FrameProps } from './frameLayout';

const BAUBLES = [
  createBauble(palette.red, palette.darkRed, palette.cream),
  createBauble(palette.gold, palette.darkGold, palette.cream),
  createBauble(palette.blue, palette.darkBlue, palette.white),
  createBauble(palette.purple, palette.darkPurple, palette.lightGold),
];

const FIR_LAYERS = [
  { color: palette.darkPine, scale: 0.85, rotations: [35, 90, 145] },
  { color: palette.darkGreen, scale: 0.7, rotations: [15, 62, 118] },
  { color: palette.green, scale: 0.52, rotations: [40, 155] },
];

export function BaublesFrame({ size }: FrameProps): ReactElement {
  const { width, height } = size;
  // The garland is deepest at the corners, which leaves room for heads in the middle.
  const garland = divideLength(width, 56).map(x => ({ x, y: 130 * (x / width - 0.5) ** 2 - 18 }));
  const bottomCorners = listEdges(size, 22).slice(2);
  const baubles = mirrorPlacements(size, [
    createPlacement(44, 226, 0.8),
    createPlacement(102, 146, 0.68),
    createPlacement(168, 102, 0.52),
  ]);
  return (
    <>
      <Stroke d={createWindowPath(size, 16, 12)} color={palette.gold} width={4} />
      <Stroke d={createWindowPath(size, 25, 6)} color={palette.gold} width={1.5} />
      <Stroke
        d={baubles.map(({ x, y }) => `M${x} 0V${y}`).join('')}
        color={palette.lightGold}
        width={2}
      />
      <Path d={`M0 0H${width}V56Q${width / 2} -10 0 56Z`} fill={palette.darkPine} />
      {FIR_LAYERS.map(({ color, scale, rotations }) => (
        <Repeat
          key={color}
          motif={createFirSprig(color)}
          at={nestPlacements(
            garland,
            rotations.map(rotation => createPlacement(0, 0, scale, rotation)),
          )}
        />
      ))}
      <Alternate motifs={BAUBLES} at={baubles} />
      <Alternate
        motifs={[BERRIES, createMotif(createStarPath(0, 0, 24), palette.gold)]}
        at={jitterPlacements(
          garland.map(({ x, y }) => ({ x, y: y + 34 })),
          7,
          0.45,
        )}
      />
      <Repeat motif={RED_BOW} at={[createPlacement(width / 2, 38, 1.05)]} />
      <Repeat
        motif={createFirSprig(palette.pine)}
        at={nestPlacements(
          bottomCorners,
          [0, 90].map(rotation => createPlacement(0, 0, 1.2, rotation)),
        )}
      />
      <Repeat
        motif={createFirSprig(palette.lightGreen)}
        at={nestPlacements(
          bottomCorners,
          [8, 82].map(rotation => createPlacement(0, 0, 0.8, rotation)),
        )}
      />
      <Repeat
        motif={BERRIES}
        at={mirrorPlacements(size, [createPlacement(30, height - 28, 0.9)])}
      />
    </>
  );
}
