import { writeGuideLines } from '@glimmerlane/core/directions/writeGuideLines';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { TriggerType } from '@glimmerlane/core/model/guide';
import { stopSchema } from '@glimmerlane/core/model/stop';
import type { Stop } from '@glimmerlane/core/model/stop';
import { createUuid } from '../../support/samplePack';
import { planSampleRoute, toSampleLocation } from '../../support/sampleStreets';
import type { SampleWay } from '../../support/sampleStreets';

export const FOOTPATH = { highway: 'footway' };
export const PAVEMENT = { highway: 'footway', footway: 'sidewalk' };
export const CROSSING = { highway: 'footway', footway: 'crossing' };

/** Routes through `pins` with the real router and writes both guides' lines. */
export function writeScript(ways: SampleWay[], pins: Point[], overrides: Partial<Stop>[] = []) {
  const stops = pins.map((pin, index) =>
    stopSchema.parse({
      id: createUuid(index + 1),
      order: index + 1,
      name: `House ${index + 1}`,
      location: toSampleLocation(pin),
      ...overrides[index],
    }),
  );
  const route = planSampleRoute({ ways }, pins);
  const lines = writeGuideLines(route, stops);
  const listSantaLines = (triggerType: TriggerType) =>
    lines.filter(line => line.guide === 'santa' && line.triggerType === triggerType);
  const [departure, ...turns] = listSantaLines('turn');
  return { route, stops, lines, departure, turns, announcements: listSantaLines('approachStop') };
}

/** The text of Santa's turn lines after the departure. */
export function writeTurnTexts(ways: SampleWay[], ...pins: Point[]) {
  return writeScript(ways, pins).turns.map(line => line.text);
}
