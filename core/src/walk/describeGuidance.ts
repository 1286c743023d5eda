import { measureBearing, measurePointDistance } from '../geo/plane';
import { findIndexFrom } from '../geo/routeOrder';
import type { RouteItem } from '../geo/routeOrder';
import type { TurnDirection } from '../model/guide';
import { getRemainingM } from './detour';
import { isLeadingToStop } from './diversion';
import type { Diversion, EngineState } from './engineState';
import type { Fix } from './fix';
import type { Guidance, NextTurn } from './guidance';
import { describeProgress } from './manualGuidance';
import { getBearingAt } from './tracking/routeIndex';
import type { WalkTrail } from './walkTrail';

type Turn = RouteItem & { direction?: TurnDirection | null };

function findNextTurn(sortedTurns: Turn[], progressM: number): NextTurn | null {
  for (let index = findIndexFrom(sortedTurns, progressM); index < sortedTurns.length; index++) {
    const { direction, atRouteM } = sortedTurns[index];
    if (direction) return { direction, distanceM: atRouteM - progressM };
  }
  return null;
}

/** On the route, its bearing turns with a corner at once, where the odometer's lags. */
function getHeadingDeg({ route }: WalkTrail, state: EngineState): number | null {
  const headingDeg = state.odometer?.headingDeg ?? null;
  if (headingDeg === null || !state.tracker || state.diversion) return headingDeg;
  const { progressM, forwardProbability, backwardProbability } = state.tracker.estimate;
  const bearingDeg = getBearingAt(route, progressM);
  return forwardProbability >= backwardProbability ? bearingDeg : (bearingDeg + 180) % 360;
}

function describeDiversion({ stop, detour }: Diversion, fix: Fix): Partial<Guidance> {
  if (detour) {
    return {
      detour: detour.coordinates,
      targetDistanceM: getRemainingM(detour) + stop.atRouteM - detour.endRouteM,
      nextTurn: findNextTurn(detour.turns, detour.progressM),
    };
  }
  const distanceM = measurePointDistance(fix.point, stop.point);
  const bearingDeg = measureBearing(fix.point, stop.point);
  return { directLine: { bearingDeg, distanceM }, targetDistanceM: distanceM };
}

export function describeGuidance(trail: WalkTrail, state: EngineState): Guidance {
  const { fix, diversion, gpsStatus, routeStatus } = state;
  const guidance = {
    ...describeProgress(state.unvisitedStops, state.progress.progressM),
    gpsStatus,
    routeStatus,
  };
  if (!fix) return guidance;
  const { lat, lng, accuracyM } = fix;
  const position = { lat, lng, accuracyM, headingDeg: getHeadingDeg(trail, state) };

  if (diversion) {
    return {
      ...guidance,
      ...describeDiversion(diversion, fix),
      position,
      targetStopId: diversion.stop.id,
      // Following the guide to a stop is not straying, and no leg of the route leads there.
      ...(isLeadingToStop(diversion) && { routeStatus: 'onRoute', legEndM: guidance.progressM }),
    };
  }

  const { progressM } = guidance;
  const hasStopAhead = guidance.legEndM > progressM;
  return {
    ...guidance,
    position,
    legEndM: hasStopAhead ? guidance.legEndM : trail.route.lengthM,
    targetDistanceM: hasStopAhead ? guidance.legEndM - progressM : null,
    nextTurn:
      routeStatus === 'wrongWay'
        ? { direction: 'uTurn', distanceM: 0 }
        : findNextTurn(trail.lines.turn, progressM),
  };
}
