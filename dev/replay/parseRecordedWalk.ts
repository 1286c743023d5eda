import { latLngSchema, lineStringSchema, polygonSchema } from '@glimmerlane/core/model/geometry';
import { triggerTypeSchema } from '@glimmerlane/core/model/guide';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { z } from 'zod';
import type { RecordedWalk } from './replayWalk';

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const UNIQUE_IDS_MESSAGE = 'Each id must be unique';

const stopSchema = z.object({
  id: z.string(),
  order: z.number(),
  location: latLngSchema,
  radiusM: z.number().positive(),
  atRouteM: z.number(),
});
const lineSchema = z.object({
  id: z.string(),
  triggerType: triggerTypeSchema,
  atRouteM: z.number(),
});
const zoneSchema = z.object({
  id: z.string(),
  polygon: polygonSchema.refine(
    ({ coordinates }) => coordinates.every(ring => String(ring[0]) === String(ring.at(-1))),
    'Each ring must end at its first position',
  ),
});

const recordedWalkSchema = z.object({
  trail: z.object({
    routeGeometry: lineStringSchema,
    stops: z.array(stopSchema).min(1).refine(hasUniqueIds, UNIQUE_IDS_MESSAGE),
    guideLines: z.array(lineSchema).refine(hasUniqueIds, UNIQUE_IDS_MESSAGE).default([]),
    busyZones: z.array(zoneSchema).default([]),
  }),
  fixes: z.array(latLngSchema.extend({ accuracyM: z.number(), timeMs: z.number() })),
});

/** Throws an error that names the first invalid field. */
export function parseRecordedWalk(json: string): RecordedWalk {
  return parseInput(recordedWalkSchema, JSON.parse(json));
}
