import { z } from 'zod';
import { polygonSchema } from './geometry';

/** `startM` and `endM` are distances along the route. */
export const busyZoneSchema = z.object({
  id: z.string(),
  polygon: polygonSchema,
  kind: z.enum(['alongside', 'crossing']),
  startM: z.number(),
  endM: z.number(),
});
export type BusyZone = z.infer<typeof busyZoneSchema>;

export const routeStatisticsSchema = z.object({
  /** Metres on, beside or across a main road. */
  busyRoadM: z.number(),
  stepFlightCount: z.int(),
});
export type RouteStatistics = z.infer<typeof routeStatisticsSchema>;
