import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { BULBS } from '../motifs';
import { palette } from '../palette';
import { createPlacement, nestPlacements } from '../paths';
import { Alternate, Stroke } from '../shapes';
import { createBorderPath, createWavePath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const WIRE_INSET = 12;
const BULB_SPACING = 64;
const WIRE_SAG = 14;

export function FairyLightsFrame({ size }: FrameProps): ReactElement {
  const sockets = placeAlongEdges(size, WIRE_INSET, BULB_SPACING);
  // The first and last bulbs of two edges would collide, so each corner has one between them.
  const edgeSockets = sockets.filter(
    (socket, index) =>
      sockets[index - 1]?.rotation === socket.rotation &&
      sockets[index + 1]?.rotation === socket.rotation,
  );
  const bulbs = [
    ...edgeSockets.flatMap((socket, index) =>
      nestPlacements([socket], [createPlacement(0, WIRE_SAG, 0.95, 16 * Math.sin(index * 2.4))]),
    ),
    ...nestPlacements(listEdges(size, WIRE_INSET), [createPlacement(14, 14, 1.15, -45)]),
  ];
  return (
    <>
      {[16, 28, 40, 52].map(inset => (
        <Path
          key={inset}
          d={createBorderPath(size, inset, 40)}
          fill={palette.navy}
          fillOpacity={0.22}
        />
      ))}
      <Stroke d={createWavePath(size, 17, 40, [7, -7])} color={palette.pine} width={4} />
      <Stroke
        d={createWavePath(size, WIRE_INSET, BULB_SPACING, [WIRE_SAG])}
        color={palette.darkGreen}
        width={4.5}
      />
      <Alternate motifs={BULBS} at={bulbs} />
    </>
  );
}
