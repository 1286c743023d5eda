import type { EditableStop } from '@glimmerlane/core/editing/draftContent';
import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { Place } from '@glimmerlane/core/model/trail';

const PLACE_MARGINS_M = { street: 90, settlement: 400 };
const STOP_MARGIN_M = 60;

export function getPlaceBounds({ centre, kind }: Pick<Place, 'centre' | 'kind'>): Bounds {
  return expandBounds(computeBounds([toLngLat(centre)]), PLACE_MARGINS_M[kind]);
}

export function getStopBounds(stops: EditableStop[]): Bounds {
  return expandBounds(computeBounds(stops.map(stop => toLngLat(stop.location))), STOP_MARGIN_M);
}
