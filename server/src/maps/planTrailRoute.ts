import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Stop } from '@glimmerlane/core/model/stop';
import type { PlannedRoute } from '@glimmerlane/core/routing/plannedRoute';
import { planRoute } from '@glimmerlane/core/routing/planRoute';
import type { StopPin } from '@glimmerlane/core/routing/planRoute';
import {
  assertEnoughStops,
  assertWithinLengthLimit,
  NoRouteError,
} from '@glimmerlane/core/routing/routeErrors';
import { buildStreetGraph } from '@glimmerlane/core/routing/streetGraph';
import type { Queryable } from '../database/pool';
import { isInImportedArea } from '../queries/places';
import { listAddressStreets, listStreetWays } from '../queries/streets';

const STREET_MARGIN_M = 500;
/** For a second attempt: the bridge between two stops can be far from both. */
const WIDE_STREET_MARGIN_M = 3000;

type TrailStop = Pick<Stop, 'id' | 'name' | 'location'>;

async function planWithinMargin(
  db: Queryable,
  pins: StopPin[],
  marginM: number,
): Promise<PlannedRoute> {
  const bounds = expandBounds(computeBounds(pins.map(pin => pin.position)), marginM);
  return planRoute(buildStreetGraph(await listStreetWays(db, [bounds]), bounds), pins);
}

/** Throws a `no_route` RequestError that names the stop at fault. */
export async function planTrailRoute(db: Queryable, stops: TrailStop[]): Promise<PlannedRoute> {
  assertEnoughStops(stops.length);
  const positions = stops.map(stop => toLngLat(stop.location));
  // No walk is shorter than the straight lines, so far-apart stops cost no query.
  assertWithinLengthLimit(stops, measureLine(positions).distancesM);

  const addressStreets = await listAddressStreets(db, positions);
  const pins = stops.map(({ id, name }, index) => ({
    id,
    name,
    position: positions[index],
    addressStreet: addressStreets[index],
  }));
  try {
    return await planWithinMargin(db, pins, STREET_MARGIN_M);
  } catch (error) {
    if (!(error instanceof NoRouteError)) throw error;
    if (error.problem === 'disconnected') return planWithinMargin(db, pins, WIDE_STREET_MARGIN_M);
    const stop = stops.find(({ id }) => id === error.body.stopId);
    if (error.problem === 'noStreet' && stop && !(await isInImportedArea(db, stop.location))) {
      throw new NoRouteError('noMap', stop);
    }
    throw error;
  }
}
