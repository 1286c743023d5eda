import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { createSequence } from '../paths';
import type { Placement } from '../paths';
import { createBorderPath } from './frameLayout';
import type { FrameProps } from './frameLayout';

const STITCH_WIDTH = 9;
const ROW_HEIGHT = 7.5;
const SIDE_WIDTH = 27;

// Relative commands, so that a stitch needs only a move in front of it.
const STITCH_PATH = 'q-5-2-4-9.6q4 1 4 5q0-4 4-5q1 7.6-4 9.6z';

const YARN_COLORS = {
  '.': palette.darkRed,
  o: palette.cream,
  x: palette.lightGreen,
  '*': palette.gold,
};

const BAND_CHART = [
  'o.o.o.o.o.o.o.o.o.o.',
  '....................',
  '...o...o.......*....',
  '...oo.oo.......x....',
  '.oo.ooo.oo....xxx...',
  '..ooo.ooo....xxxxx..',
  '...o.*.o......xxx...',
  '..ooo.ooo....xxxxx..',
  '.oo.ooo.oo..xxxxxxx.',
  '...oo.oo.......o....',
  '...o...o.......o....',
  '....................',
  'o.o.o.o.o.o.o.o.o.o.',
];
const SIDE_CHART = ['...', '.o.', 'o*o', '.o.'];
const BAND_HEIGHT = BAND_CHART.length * ROW_HEIGHT + 3;

interface KnittingProps {
  /** One character for each stitch. It repeats in both directions. */
  chart: string[];
  columnCount: number;
  rowCount: number;
  origins: Placement[];
}

function Knitting({ chart, columnCount, rowCount, origins }: KnittingProps): ReactElement {
  const stitches = origins.flatMap(({ x, y }) =>
    createSequence(rowCount, row =>
      createSequence(columnCount, column => ({
        yarn: chart[row % chart.length][column % chart[0].length],
        path: `M${x + (column + 0.5) * STITCH_WIDTH} ${y + (row + 1.3) * ROW_HEIGHT}${STITCH_PATH}`,
      })),
    ).flat(),
  );
  return (
    <>
      {Object.entries(YARN_COLORS).map(([yarn, color]) => (
        <Path
          key={yarn}
          d={stitches.map(stitch => (stitch.yarn === yarn ? stitch.path : '')).join('')}
          fill={color}
          stroke={color}
          strokeWidth={0.8}
        />
      ))}
    </>
  );
}

export function JumperFrame({ size }: FrameProps): ReactElement {
  const { width, height } = size;
  const sideHeight = height - 2 * BAND_HEIGHT;
  return (
    <>
      <Path d={createBorderPath(size, SIDE_WIDTH, 1, BAND_HEIGHT)} fill={palette.deepRed} />
      <Rect width={width} height={BAND_HEIGHT} fill={palette.deepRed} />
      <Knitting
        chart={SIDE_CHART}
        columnCount={SIDE_WIDTH / STITCH_WIDTH}
        rowCount={Math.round(sideHeight / ROW_HEIGHT)}
        origins={[0, width - SIDE_WIDTH].map(x => ({ x, y: BAND_HEIGHT - 3 }))}
      />
      <Knitting
        chart={BAND_CHART}
        columnCount={Math.ceil(width / STITCH_WIDTH)}
        rowCount={BAND_CHART.length}
        origins={[0, height - BAND_HEIGHT].map(y => ({ x: 0, y }))}
      />
    </>
  );
}
