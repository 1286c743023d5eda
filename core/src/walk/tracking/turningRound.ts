import { clamp, measureTurnAngle } from '../../geo/plane';
import { listBetween } from '../routeOrder';
import type { Hypothesis } from './hypothesis';
import { getBearingAt } from './routeIndex';
import type { RoutePass } from './routeIndex';
import type { Surroundings } from './surroundings';

/** How often a family turns round, per second: to go back, to go on again, and to leave a dead end. */
const TURN_BACK_RATE = 0.0003;
const TURN_FORWARD_RATE = 0.01;
const EARLY_EXIT_RATE = 0.0005;
const SAME_PASS_DISTANCE_M = 25;
const SAME_STREET_OFFSET_M = 3;
const OPPOSITE_BEARING_DEG = 150;

function isWayOut(
  { route, unvisitedStops }: Surroundings,
  wayIn: RoutePass,
  pass: RoutePass,
): boolean {
  if (pass.atRouteM <= wayIn.atRouteM) return false;
  if (Math.abs(pass.offsetM - wayIn.offsetM) > SAME_STREET_OFFSET_M) return false;
  if (listBetween(unvisitedStops, wayIn.atRouteM, pass.atRouteM).length > 0) return false;
  const angleDeg = measureTurnAngle(
    getBearingAt(route, wayIn.atRouteM),
    getBearingAt(route, pass.atRouteM),
  );
  return Math.abs(angleDeg) > OPPOSITE_BEARING_DEG;
}

/** Where the route doubles back, if it runs in and out along this street past no unvisited stop. */
function findDeadEndM(surroundings: Surroundings, progressM: number): number | null {
  for (const wayIn of surroundings.passes) {
    if (Math.abs(wayIn.atRouteM - progressM) > SAME_PASS_DISTANCE_M) continue;
    const wayOut = surroundings.passes.find(pass => isWayOut(surroundings, wayIn, pass));
    if (wayOut) return (wayIn.atRouteM + wayOut.atRouteM) / 2;
  }
  return null;
}

/** The hypothesis that the family has just turned round at `likeliest`. */
export function turnRound(
  surroundings: Surroundings,
  likeliest: Hypothesis,
  elapsedS: number,
): Hypothesis {
  const walking = { ...likeliest, standingWeight: 0 };
  if (likeliest.direction === -1) {
    return { ...walking, direction: 1, weight: TURN_FORWARD_RATE * elapsedS };
  }
  const deadEndM = findDeadEndM(surroundings, likeliest.atRouteM);
  if (deadEndM === null || deadEndM < likeliest.atRouteM) {
    return { ...walking, direction: -1, weight: TURN_BACK_RATE * elapsedS };
  }
  // Having seen the lights from short of the dead end, they are on the way out, not the wrong way.
  const wayOutM = Math.round(2 * deadEndM - likeliest.atRouteM);
  const atRouteM = clamp(wayOutM, 0, surroundings.grid.length - 1);
  return { ...walking, atRouteM, weight: EARLY_EXIT_RATE * elapsedS };
}
