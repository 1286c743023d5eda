import type { Bounds } from '@glimmerlane/core/model/geometry';

/** What a map shows when it has no trail, place or imported area to frame. */
export const WORLD_BOUNDS: Bounds = [-130, -40, 130, 70];
