import { createProjection } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';

/** The origin is in the hills of mid Wales, where an imported town is unlikely to overlap it. */
export const villageProjection = createProjection([-3.19, 52.28]);

export type Tags = Record<string, string>;

/** An OpenStreetMap node (one point) or way. Features that share a point share its node. */
export interface Feature {
  points: Point[];
  tags: Tags;
}

export function createArea(corners: Point[], tags: Tags): Feature {
  return { points: [...corners, corners[0]], tags };
}
