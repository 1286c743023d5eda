import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { StreetPath } from '@glimmerlane/core/routing/plannedRoute';
import { sampleProjection } from './samplePack';

/** Whole metres from the sample origin. Adding 0 turns -0 into 0. */
export function toSamplePoint(position: LngLat) {
  return sampleProjection.project(position).map(metres => Math.round(metres) + 0);
}

export function listPoints(path: StreetPath) {
  return path.coordinates.map(toSamplePoint);
}

export function listWayNames(path: StreetPath) {
  return path.sections.map(section => section.name);
}
