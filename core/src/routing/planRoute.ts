import type { RouteStatistics } from '../model/route';
import { createBusyZones, findBusyStretches } from './busyZones';
import type { BusyStretch } from './busyZones';
import { describePath } from './describePath';
import type { PathSection, PlannedRoute } from './plannedRoute';
import { listSides } from './roadSides';
import { assertEnoughStops, assertWithinLengthLimit, NoRouteError } from './routeErrors';
import { createInitialSteps, PathSearch } from './pathSearch';
import type { PathStep } from './pathSearch';
import type { StreetPosition } from './segmentGeometry';
import { snapStops } from './snapStops';
import type { StopPin } from './snapStops';
import type { StreetGraph } from './streetGraph';
import { tracePath } from './tracePath';

/**
 * The cheapest arrival on each side of the target's road, cheapest first. The next leg starts
 * from all of them, so a route never crosses a main road only to cross back.
 */
function findArrivals(graph: StreetGraph, origins: PathStep[], target: StreetPosition): PathStep[] {
  const arrivals: PathStep[] = [];
  const search = new PathSearch(graph, origins, [target]);
  while (arrivals.length < listSides(target.segment).length) {
    const step = search.findNextArrival();
    if (step === null) break;
    if (!arrivals.some(arrival => arrival.side === step.side)) arrivals.push(step);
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
  for (let index = 1; index < stops.length; index++) {
    arrivals = findArrivals(graph, arrivals, positions[index]);
    if (arrivals.length === 0) throw new NoRouteError('disconnected', stops[index]);
  }

  const tracedPath = tracePath(graph, arrivals[0]);
  if (tracedPath.line.lengthM === 0) throw new NoRouteError('zeroLength', stops[1]);
  const stopSteps = tracedPath.steps.filter(({ step }) => step.isArrival);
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
