import type { RouteStatistics } from '../model/route';
import { createBusyZones, findBusyStretches } from './busyZones';
import type { BusyStretch } from './busyZones';
import { describePath } from './describePath';
import type { PathSection, PlannedRoute } from './plannedRoute';
import { listSides } from './roadSides';
import { assertEnoughStops, assertWithinLengthLimit, NoRouteError } from './routeErrors';
import { createInitialSteps, searchPaths } from './searchPaths';
import type { PathStep } from './searchPaths';
import type { StreetPosition } from './segmentGeometry';
import { snapPin, snapPinsToComponent } from './snapping';
import type { Pin } from './snapping';
import type { StreetGraph } from './streetGraph';
import { tracePath } from './tracePath';

export interface StopPin extends Pin {
  id: string;
  name: string;
}

function snapStops(graph: StreetGraph, stops: StopPin[]): StreetPosition[] {
  return snapPinsToComponent(graph, stops).map((snap, index) => {
    if (snap !== null) return snap;
    const hasStreet = snapPin(graph, stops[index]) !== null;
    throw new NoRouteError(hasStreet ? 'disconnected' : 'noStreet', stops[index]);
  });
}

/**
 * The cheapest arrival on each side of the target's road, cheapest first. The next leg starts
 * from all of them, so a route never crosses a main road only to cross back.
 */
function findArrivals(graph: StreetGraph, origins: PathStep[], target: StreetPosition): PathStep[] {
  const arrivals: PathStep[] = [];
  for (const step of searchPaths(graph, origins, [target])) {
    if (!arrivals.some(arrival => arrival.side === step.side)) arrivals.push(step);
    if (arrivals.length === listSides(target.segment).length) break;
  }
  return arrivals;
}

function computeStatistics(sections: PathSection[], stretches: BusyStretch[]): RouteStatistics {
  const flights = sections.filter(
    (section, index) => section.kind === 'steps' && sections[index - 1]?.kind !== 'steps',
  );
  const busyRoadM = stretches.reduce((total, { startM, endM }) => total + endM - startM, 0);
  return { busyRoadM: Math.round(busyRoadM), stepFlightCount: flights.length };
}

/** The quietest reasonable walk through `stops`, in order. Throws `NoRouteError`. */
export function planRoute(graph: StreetGraph, stops: StopPin[]): PlannedRoute {
  assertEnoughStops(stops.length);
  const positions = snapStops(graph, stops);
  let arrivals = createInitialSteps(positions[0]);
  const allArrivals = new Set(arrivals);
  for (let index = 1; index < stops.length; index++) {
    arrivals = findArrivals(graph, arrivals, positions[index]);
    if (arrivals.length === 0) throw new NoRouteError('disconnected', stops[index]);
    arrivals.forEach(arrival => allArrivals.add(arrival));
  }

  const tracedPath = tracePath(graph, arrivals[0]);
  if (tracedPath.line.lengthM === 0) throw new NoRouteError('zeroLength', stops[1]);
  const stopSteps = tracedPath.steps.filter(({ step }) => allArrivals.has(step));
  const stopDistancesM = stopSteps.map(({ endM }) => endM);
  assertWithinLengthLimit(stops, stopDistancesM);

  const path = describePath(graph, tracedPath);
  const busyStretches = findBusyStretches(graph, tracedPath);
  return {
    ...path,
    stops: stops.map((stop, index) => ({
      stopId: stop.id,
      atRouteM: stopDistancesM[index],
      pinPosition: stop.position,
      streetPosition: stopSteps[index].endPosition,
    })),
    busyZones: createBusyZones(tracedPath.line, busyStretches),
    statistics: computeStatistics(path.sections, busyStretches),
  };
}
