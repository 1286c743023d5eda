import { computeBounds } from '../geo/bounds';
import { toLngLat } from '../geo/projection';
import type { Point } from '../geo/projection';
import { sortByRoute } from '../geo/routeOrder';
import type { Bounds, LineString, LngLat } from '../model/geometry';
import type { GuideLine, TriggerType, TurnDirection } from '../model/guide';
import type { BusyZone } from '../model/route';
import type { BusyStretch } from '../routing/busyStretches';
import { sortByOrder } from './stopOrder';
import type { WalkStop } from './stopOrder';
import { createRouteGrid } from './tracking/routeGrid';
import type { RouteCell } from './tracking/routeGrid';
import { indexLine } from './tracking/routeIndex';
import type { IndexedLine } from './tracking/routeIndex';

export type WalkLine = Pick<GuideLine, 'id' | 'triggerType' | 'atRouteM'> &
  Partial<Pick<GuideLine, 'direction'>>;

type WalkZone = Pick<BusyZone, 'id' | 'polygon'>;

/** The part of a pack that the engine reads. `guideLines` are those of one guide. */
export interface TrailDescription {
  routeGeometry: LineString;
  stops: WalkStop[];
  guideLines: WalkLine[];
  busyZones: WalkZone[];
}

export interface DetourTurn {
  atRouteM: number;
  direction: TurnDirection;
}

export interface DetourPath {
  coordinates: LngLat[];
  turns: DetourTurn[];
  busyStretches: BusyStretch[];
}

/** The way along streets to the nearest of `targets`; null outside the pack's area. */
export type DetourPlanner = (from: LngLat, targets: LngLat[]) => DetourPath | null;

export interface TrailStop extends WalkStop {
  point: Point;
}

/** A trail indexed for the engine. Every list is in route order. */
export interface WalkTrail {
  route: IndexedLine;
  grid: RouteCell[];
  stops: TrailStop[];
  lines: Record<TriggerType, WalkLine[]>;
  busyZones: (WalkZone & { bounds: Bounds })[];
  /** Null without a street graph. */
  planDetour: DetourPlanner | null;
}

export function prepareWalkTrail(
  { routeGeometry, stops, guideLines, busyZones }: TrailDescription,
  planDetour: DetourPlanner | null = null,
): WalkTrail {
  const route = indexLine(routeGeometry.coordinates);
  const sortedStops = sortByRoute(sortByOrder(stops));
  function listLines(triggerType: TriggerType): WalkLine[] {
    return sortByRoute(guideLines.filter(line => line.triggerType === triggerType));
  }
  return {
    route,
    grid: createRouteGrid(route, sortedStops),
    stops: sortedStops.map(stop => ({
      ...stop,
      point: route.projection.project(toLngLat(stop.location)),
    })),
    lines: {
      turn: listLines('turn'),
      approachStop: listLines('approachStop'),
      busyRoad: listLines('busyRoad'),
      finish: listLines('finish'),
    },
    busyZones: busyZones.map(zone => ({
      ...zone,
      bounds: computeBounds(zone.polygon.coordinates[0]),
    })),
    planDetour,
  };
}
