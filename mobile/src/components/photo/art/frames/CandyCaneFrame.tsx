import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { GREEN_BOW } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createCirclePath, createPlacement, placeAround, repeatPath } from '../paths';
import { Repeat, Stroke } from '../shapes';
import { createBorderPath, createWindowPath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const BORDER_WIDTH = 38;

const STRIPE: Motif = [
  { d: `M0 0H26L0 ${BORDER_WIDTH}H-26Z`, color: palette.red },
  { d: `M38 0H44L18 ${BORDER_WIDTH}H12Z`, color: palette.green },
];

const PEPPERMINT: Motif = [
  { d: createCirclePath(0, 0, 46), color: palette.darkRed },
  { d: createCirclePath(0, 0, 42), color: palette.white },
  {
    d: repeatPath('M0 0Q-12-22 0-42A42 42 0 0 1 21-36.4Q2-24 0 0Z', placeAround({ x: 0, y: 0 }, 6)),
    color: palette.red,
  },
  { d: createCirclePath(0, 0, 6), color: palette.white },
  { d: createCirclePath(0, 0, 34), color: palette.white, opacity: 0.3, strokeWidth: 4 },
];

export function CandyCaneFrame({ size }: FrameProps): ReactElement {
  return (
    <>
      <Path d={createBorderPath(size, BORDER_WIDTH, 1)} fill={palette.white} />
      <Repeat motif={STRIPE} at={placeAlongEdges(size, 0, 56, 24)} />
      <Stroke d={createWindowPath(size, 11, 20)} color={palette.white} width={6} opacity={0.4} />
      <Stroke
        d={createWindowPath(size, BORDER_WIDTH - 4, 1)}
        color={palette.deepRed}
        width={8}
        opacity={0.2}
      />
      <Stroke d={createWindowPath(size, BORDER_WIDTH + 1, 1)} color={palette.darkRed} width={4} />
      <Repeat motif={PEPPERMINT} at={listEdges(size, 40)} />
      <Repeat motif={GREEN_BOW} at={[createPlacement(size.width / 2, 40, 1.15)]} />
    </>
  );
}
