import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import { BERRIES, createBauble, createFirSprig, createMotif, RED_BOW } from '../motifs';
import { palette } from '../palette';
import { createPlacement, createStarPath, nestPlacements } from '../paths';
import { Alternate, Repeat, Stroke } from '../shapes';
import { createWindowPath, divideLength, jitterPlacements, mirrorPlacements } from './frameLayout';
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
  const boughs = [
    ...garland,
    createPlacement(0, height, 1.7, -135),
    createPlacement(width, height, 1.7, 135),
  ];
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
            boughs,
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
      <HollySprigs
        at={[
          createPlacement(38, height - 38, 0.62, 45),
          createPlacement(width - 38, height - 38, 0.62, -45),
        ]}
      />
    </>
  );
}
