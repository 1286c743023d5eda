import { NoRouteError } from './routeErrors';
import { getComponent, snapPin } from './snapping';
import type { Pin, Snap } from './snapping';
import type { Component, StreetGraph } from './streetGraph';

/** A minor component is usually a path or a yard that was never joined to the streets. */
const MINOR_COMPONENT_PENALTY_M = 30;
const UNSNAPPED_PENALTY_M = 10_000;

export interface StopPin extends Pin {
  id: string;
  name: string;
}

/** `bestSnap` is the pin's snap when any component is allowed. */
function snapToComponent(
  graph: StreetGraph,
  pin: Pin,
  bestSnap: Snap,
  component: Component,
): Snap | null {
  const ownComponent = getComponent(bestSnap.segment);
  if (ownComponent === component) return bestSnap;
  const snap = snapPin(graph, pin, component);
  if (snap === null) return null;
  // A clipped component is a real network, such as a river's far bank: the pin must stay on it.
  const isMuchWorse = snap.scoreM > bestSnap.scoreM + MINOR_COMPONENT_PENALTY_M;
  return ownComponent?.isClipped && isMuchWorse ? null : snap;
}

/** Snaps every stop to the one component that suits them best. Throws `NoRouteError`. */
export function snapStops(graph: StreetGraph, stops: StopPin[]): Snap[] {
  const bestSnaps = stops.map(stop => {
    const snap = snapPin(graph, stop);
    if (snap === null) throw new NoRouteError('noStreet', stop);
    return snap;
  });

  const components = [graph.largestComponent, ...bestSnaps.map(snap => getComponent(snap.segment))];
  let chosen: { snaps: (Snap | null)[]; scoreM: number } = { snaps: bestSnaps, scoreM: Infinity };
  for (const component of new Set(components)) {
    if (component === null) continue;
    const snaps = stops.map((stop, index) =>
      snapToComponent(graph, stop, bestSnaps[index], component),
    );
    const penaltyM = component === graph.largestComponent ? 0 : MINOR_COMPONENT_PENALTY_M;
    const scoreM = snaps.reduce(
      (total, snap) => total + (snap === null ? UNSNAPPED_PENALTY_M : snap.scoreM + penaltyM),
      0,
    );
    if (scoreM < chosen.scoreM) chosen = { snaps, scoreM };
  }

  return chosen.snaps.map((snap, index) => {
    if (snap === null) throw new NoRouteError('disconnected', stops[index]);
    return snap;
  });
}
