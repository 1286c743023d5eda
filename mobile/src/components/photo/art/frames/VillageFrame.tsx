import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createMotif, SNOWY_FIR, SPARKLE_PATH, STAR_PATH } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createCirclePath, createPlacement, repeatPath } from '../paths';
import { Alternate, Repeat, Stroke } from '../shapes';
import {
  createBorderPath,
  createWindowPath,
  divideLength,
  jitterPlacements,
  placeAlongEdges,
} from './frameLayout';
import type { FrameProps } from './frameLayout';

const WINDOW_PATH = 'M-5-7H5V7H-5Z';

function createHouse(color: string, wallHeight: number): Motif {
  const windows = [
    { x: 13, y: -22 },
    ...(wallHeight > 60
      ? [
          { x: -13, y: -52 },
          { x: 13, y: -52 },
        ]
      : []),
  ];
  return [
    { d: `M13 ${-wallHeight}v-30h10v30Z`, color: palette.deepRed },
    { d: `M-29 0V${-wallHeight}l29-28l29 28V0Z`, color },
    {
      d: `M-32 ${2 - wallHeight}l32-31l32 31M13 ${-wallHeight - 31}h10`,
      color: palette.white,
      strokeWidth: 7,
    },
    {
      d: repeatPath(WINDOW_PATH, windows) + createCirclePath(0, -wallHeight - 6, 5),
      color: palette.lightGold,
    },
    { d: 'M-20 0V-22A8 8 0 0 1-4-22V0Z', color: palette.navy },
  ];
}

const BUILDINGS = [
  createHouse(palette.red, 70),
  createHouse(palette.darkBlue, 44),
  SNOWY_FIR,
  createHouse(palette.darkGold, 66),
  createHouse(palette.darkPurple, 46),
];

export function VillageFrame({ size }: FrameProps): ReactElement {
  const { width, height } = size;
  // The street is lowest in the middle, where the family stands.
  const street = divideLength(width, 60).map(x => {
    const edgeProximity = (2 * (x / width - 0.5)) ** 2;
    return createPlacement(x, height - 18 - 22 * edgeProximity, 0.74 + 0.3 * edgeProximity);
  });
  const cornerStars = [
    createPlacement(width - 54, 54, 2.3, 12),
    createPlacement(width - 112, 32, 1),
    createPlacement(width - 30, 114, 1.1),
    createPlacement(114, 30, 1),
    createPlacement(28, 118, 0.9),
  ];
  return (
    <>
      <Path d={createBorderPath(size, 30, 170)} fill={palette.dusk} />
      <Stroke d={createWindowPath(size, 30, 170)} color={palette.gold} width={3} />
      <Alternate
        motifs={[
          createMotif(SPARKLE_PATH, palette.lightGold),
          createMotif(createCirclePath(0, 0, 3), palette.white),
        ]}
        at={jitterPlacements(placeAlongEdges(size, 14, 30), 5, 0.65)}
      />
      <Repeat motif={createMotif(STAR_PATH, palette.gold)} at={cornerStars} />
      <Path d="M56 24A31 31 0 1 0 86 64A26 26 0 0 1 56 24Z" fill={palette.lightGold} />
      <Path
        d={`M0 ${height}v-96Q${width / 2} ${height + 10} ${width} ${height - 96}v96Z`}
        fill={palette.snowShadow}
      />
      <Alternate motifs={BUILDINGS} at={street} />
      <Path
        d={`M0 ${height}v-46Q${width / 2} ${height + 4} ${width} ${height - 46}v46Z`}
        fill={palette.white}
      />
    </>
  );
}
