import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Stop } from '@glimmerlane/core/model/stop';
import type { PlannedRoute } from '@glimmerlane/core/routing/plannedRoute';
import { planRoute } from '@glimmerlane/core/routing/planRoute';
import {
  assertEnoughStops,
  assertWithinLengthLimit,
  NoRouteError,
} from '@glimmerlane/core/routing/routeErrors';
import type { Queryable } from '../database/pool';
import { isInImportedArea } from '../queries/mapAreas';
import { listAddressStreets } from '../queries/streets';
import { loadStreetGraph } from './loadStreetGraph';

/** Tried in turn: the bridge between two stops can be far from both. */
const STREET_MARGINS_M = [350, 1000, 3000];

type TrailStop = Pick<Stop, 'id' | 'name' | 'location'>;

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

  async function planWithinMargins([marginM, ...widerMarginsM]: number[]): Promise<PlannedRoute> {
    try {
      return planRoute(await loadStreetGraph(db, positions, marginM), pins);
    } catch (error) {
      if (!(error instanceof NoRouteError)) throw error;
      if (error.problem === 'disconnected' && widerMarginsM.length > 0) {
        return planWithinMargins(widerMarginsM);
      }
      const stop = stops.find(({ id }) => id === error.body.stopId);
      if (error.problem === 'noStreet' && stop && !(await isInImportedArea(db, stop.location))) {
        throw new NoRouteError('noMap', stop);
      }
      throw error;
    }
  }

  return planWithinMargins(STREET_MARGINS_M);
}
