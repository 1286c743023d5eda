import type { RouteStatistics } from '../model/route';
import { findBusyStretches } from './busyStretches';
import type { BusyStretch } from './busyStretches';
import { createBusyZones } from './busyZones';
import { findCornerViewpoints } from './cornerViewpoints';
import { describePath } from './describePath';
import type { PathSection, PlannedRoute } from './plannedRoute';
import { listSides } from './roadSides';
import { assertEnoughStops, assertWithinLengthLimit, NoRouteError } from './routeErrors';
import { createInitialSteps, PathSearch } from './pathSearch';
import type { PathStep, PathTarget } from './pathSearch';
import { snapStops } from './snapStops';
import type { StopPin } from './snapStops';
import type { StreetGraph } from './streetGraph';
import { tracePath } from './tracePath';

function hasSameEnd(first: PathStep, second: PathStep): boolean {
  return (
    first.segment === second.segment &&
    first.fraction === second.fraction &&
    first.side === second.side
  );
}

/**
 * The cheapest arrival at each target and on each side of its road, cheapest first. The next leg
 * starts from all of them, so a route never crosses a main road only to cross back.
 */
function findArrivals(graph: StreetGraph, origins: PathStep[], targets: PathTarget[]): PathStep[] {
  const arrivalCount = targets.flatMap(target => listSides(target.segment)).length;
  const arrivals: PathStep[] = [];
  const search = new PathSearch(graph, origins, targets);
  while (arrivals.length < arrivalCount) {
    const step = search.findNextArrival();
    if (step === null) break;
    if (!arrivals.some(arrival => hasSameEnd(arrival, step))) arrivals.push(step);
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
  const snaps = snapStops(graph, stops);
  let arrivals = createInitialSteps(snaps[0]);
  for (let index = 1; index < stops.length; index++) {
    const isLastStop = index === stops.length - 1;
    const corners = isLastStop ? [] : findCornerViewpoints(snaps[index]);
    arrivals = findArrivals(graph, arrivals, [snaps[index], ...corners]);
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
