import { z } from 'zod';

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

/** PostgreSQL's arithmetic raises an underflow error on subnormal numbers. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < Number.EPSILON ? 0 : degrees;
}

export const latLngSchema = z.object({
  lat: latitudeSchema.overwrite(flushToZero),
  lng: longitudeSchema.overwrite(flushToZero),
});
export type LatLng = z.infer<typeof latLngSchema>;

/** A GeoJSON position. */
export const lngLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LngLat = z.infer<typeof lngLatSchema>;

/** West, south, east, north. West exceeds east when the box crosses the antimeridian. */
export const boundsSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
export type Bounds = z.infer<typeof boundsSchema>;

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(lngLatSchema).min(2),
});
export type LineString = z.infer<typeof lineStringSchema>;

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(lngLatSchema).min(4)).min(1),
});
export type Polygon = z.infer<typeof polygonSchema>;
