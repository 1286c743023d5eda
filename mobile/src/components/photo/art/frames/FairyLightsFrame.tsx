import type { Size } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { BULBS } from '../motifs';
import { palette } from '../palette';
import { createPlacement, nestPlacements } from '../paths';
import type { Placement } from '../paths';
import { Alternate, Stroke } from '../shapes';
import {
  createBorderPath,
  createWavePath,
  createWindowPath,
  divideLength,
  listEdges,
} from './frameLayout';
import type { FrameProps } from './frameLayout';

const BORDER_WIDTH = 56;
const WIRE_INSET = 28;
const WIRE_SAG = 13;
const BULB_SPACING = 50;

/** Each bend of the wire holds a bulb, which points back across the border. */
function placeBulbs(size: Size): Placement[] {
  return listEdges(size, WIRE_INSET).flatMap(edge => {
    const bulbs = divideLength(edge.length, BULB_SPACING).map((x, index) => {
      const tiltDeg = 18 * Math.sin(index * 2.4);
      return index % 2 === 0
        ? createPlacement(x, -WIRE_SAG, 0.9, tiltDeg)
        : createPlacement(x, WIRE_SAG, 0.84, 180 + tiltDeg);
    });
    // The last bulb would collide with the first of the next edge.
    return nestPlacements([edge], bulbs.slice(0, -1));
  });
}

export function FairyLightsFrame({ size }: FrameProps): ReactElement {
  return (
    <>
      <Path d={createBorderPath(size, BORDER_WIDTH, 26)} fill={palette.navy} />
      <Stroke d={createWindowPath(size, BORDER_WIDTH, 26)} color={palette.lightGold} width={2.5} />
      <Stroke
        d={createWavePath(size, WIRE_INSET, BULB_SPACING, [-WIRE_SAG, WIRE_SAG])}
        color={palette.darkGreen}
        width={3.5}
      />
      <Alternate motifs={BULBS} at={placeBulbs(size)} />
    </>
  );
}
