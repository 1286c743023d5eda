import { computeBounds } from '@glimmerlane/core/geo/bounds';
import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { colors } from '@glimmerlane/mobile/src/theme/theme';
import type { MouseEvent, ReactElement } from 'react';
import { useStore } from 'zustand';
import { walker } from './simulatedWalker';

const MARGIN_M = 70;

function setDestination(event: MouseEvent<SVGSVGElement>): void {
  const screenToDrawing = event.currentTarget.getScreenCTM()?.inverse();
  const { x, y } = new DOMPoint(event.clientX, event.clientY).matrixTransform(screenToDrawing);
  walker.setState({ destination: [x, -y] });
}

/** A plan of the route. Clicking it sends the walker there. SVG's y axis points south. */
export function WalkerPad({ pack }: { pack: TrailPack }): ReactElement {
  const { point, destination } = useStore(walker);
  const { points } = measureLine(pack.routeGeometry.coordinates);
  const [west, south, east, north] = computeBounds(points);
  const heightM = north - south + 2 * MARGIN_M;
  const viewBox = [west - MARGIN_M, -north - MARGIN_M, east - west + 2 * MARGIN_M, heightM];
  return (
    <svg role="img" aria-label="Route plan" viewBox={viewBox.join(' ')} onClick={setDestination}>
      <polyline
        points={points.map(([x, y]) => `${x},${-y}`).join(' ')}
        fill="none"
        stroke={colors.gold}
        strokeWidth={2}
        vectorEffect="non-scaling-stroke"
      />
      {destination && (
        <circle cx={destination[0]} cy={-destination[1]} r={heightM / 40} fill={colors.berry} />
      )}
      <circle cx={point[0]} cy={-point[1]} r={heightM / 28} fill={colors.sky} />
    </svg>
  );
}
