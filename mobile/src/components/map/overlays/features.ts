import { createProjection } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

type Properties = Record<string, string | number | boolean>;

const CIRCLE_SEGMENT_COUNT = 48;

export function createFeature(geometry: Geometry, properties: Properties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(coordinates: LngLat, properties?: Properties): Feature {
  return createFeature({ type: 'Point', coordinates }, properties);
}

export function createLineFeature(coordinates: LngLat[], properties?: Properties): Feature {
  return createFeature({ type: 'LineString', coordinates }, properties);
}

/** A polygon, because a circle layer's radius is in pixels. */
export function createCircleFeature(
  centre: LngLat,
  radiusM: number,
  properties?: Properties,
): Feature {
  const { unproject } = createProjection(centre);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return unproject([radiusM * Math.cos(angle), radiusM * Math.sin(angle)]);
  });
  return createFeature({ type: 'Polygon', coordinates: [[...ring, ring[0]]] }, properties);
}

export function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
