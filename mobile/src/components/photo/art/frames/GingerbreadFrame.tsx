import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createMotif, DOT_PATH } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createCirclePath, createPlacement, nestPlacements, placeAround } from '../paths';
import { Alternate, Repeat, Stroke } from '../shapes';
import { createBorderPath, createWavePath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const SCALLOP_SPACING = 54;

const SWEETS: Motif[] = [
  palette.red,
  palette.green,
  palette.gold,
  palette.purple,
  palette.blue,
].map(color => [
  { d: createCirclePath(0, 0, 12), color: palette.cream },
  { d: createCirclePath(0, 0, 9.5), color },
  { d: createCirclePath(-3, -3, 2.6), color: palette.white, opacity: 0.7 },
]);

const HEART_PATH = 'M0 24C-38 0-20-32 0-12C20-32 38 0 0 24Z';
const ICED_HEART: Motif = [
  { d: HEART_PATH, color: palette.white, strokeWidth: 9 },
  { d: HEART_PATH, color: palette.red },
  { d: 'M-16-5Q-15-12-9-11', color: palette.pink, strokeWidth: 3.5 },
];

export function GingerbreadFrame({ size }: FrameProps): ReactElement {
  const corners = listEdges(size, 36).map(({ x, y }) => ({ x, y }));
  return (
    <>
      <Path
        d={createWavePath(size, 38, SCALLOP_SPACING, [22])}
        fill={palette.brown}
        stroke={palette.brown}
        strokeWidth={8}
      />
      <Path d={createBorderPath(size, 39, 1)} fill={palette.ginger} />
      <Path d={createWavePath(size, 38, SCALLOP_SPACING, [20])} fill={palette.ginger} />
      <Path d={createBorderPath(size, 6, 14)} fill={palette.brown} />
      <Stroke
        d={createWavePath(size, 38, SCALLOP_SPACING, [12])}
        color={palette.white}
        width={5.5}
      />
      <Alternate
        motifs={SWEETS}
        at={nestPlacements(placeAlongEdges(size, 38, SCALLOP_SPACING), [{ x: 0, y: -12 }]).map(
          ({ x, y }) => ({ x, y }),
        )}
      />
      <Repeat motif={createMotif(createCirclePath(0, 0, 50), palette.brown)} at={corners} />
      <Repeat motif={createMotif(createCirclePath(0, 0, 45), palette.ginger)} at={corners} />
      <Repeat
        motif={createMotif(DOT_PATH, palette.white)}
        at={corners.flatMap(corner => placeAround(corner, 18, createPlacement(0, 38, 0.26)))}
      />
      <Repeat motif={ICED_HEART} at={corners} />
    </>
  );
}
