import type { WayDescription } from '../routing/plannedRoute';

export function isRoad({ kind }: WayDescription): boolean {
  return kind === 'street' || kind === 'mainRoad';
}

/** Mapped as a way of its own, but to a walker it is part of a road. */
export function isRoadside({ kind }: WayDescription): boolean {
  return kind === 'pavement' || kind === 'crossing';
}

export function isCarriageway(way: WayDescription): boolean {
  return isRoad(way) || way.kind === 'service' || way.kind === 'driveway';
}

export function haveSameName(first: WayDescription, second: WayDescription): boolean {
  return first.name !== null && first.name === second.name;
}

/** Whether a walker who should take `way` could mistake `branch` for it. */
export function isAlternativeTo(branch: WayDescription, way: WayDescription): boolean {
  if (branch.kind === 'driveway') return way.kind === 'driveway';
  if (isRoad(way)) return isRoad(branch);
  return !isRoadside(branch);
}
