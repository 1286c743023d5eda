import type { Stop } from '../model/stop';

type PlacedStop = Pick<Stop, 'id' | 'location'>;

/** True if stops were moved, added, removed or reordered. Both lists are in walking order. */
export function isRouteStale(routedStops: PlacedStop[], stops: PlacedStop[]): boolean {
  return (
    routedStops.length !== stops.length ||
    stops.some(({ id, location }, index) => {
      const routedStop = routedStops[index];
      return (
        id !== routedStop.id ||
        location.lat !== routedStop.location.lat ||
        location.lng !== routedStop.location.lng
      );
    })
  );
}
