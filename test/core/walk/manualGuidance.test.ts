import { writeGuideLines } from '@glimmerlane/core/directions/writeGuideLines';
import { stopSchema } from '@glimmerlane/core/model/stop';
import { listNextLegLines } from '@glimmerlane/core/walk/manualGuidance';
import { expect, test } from 'vitest';
import { createSamplePack, createUuid } from '../../support/samplePack';
import { planSampleRoute, toSampleLocation } from '../../support/sampleStreets';
import { SAMPLE_HOUSE_POINTS, SAMPLE_TOWN } from '../../support/sampleTown';

test('after a tick, the next leg lists the turns and the stop of the chosen guide', () => {
  const walk = { guide: 'elf', visitedStopIds: [createUuid(1)], progressM: 60 } as const;
  const lines = listNextLegLines(createSamplePack().pack, walk);
  expect(lines.map(({ id }) => id)).toEqual(['elf-turn-1', 'elf-approach-2']);
});

test('the legs of a generated route hold each of its directions exactly once', () => {
  const route = planSampleRoute(SAMPLE_TOWN, SAMPLE_HOUSE_POINTS);
  const stops = route.stops.map(({ stopId: id, atRouteM }, index) => {
    const location = toSampleLocation(SAMPLE_HOUSE_POINTS[index]);
    return { ...stopSchema.parse({ id, location, order: index + 1, name: 'A house' }), atRouteM };
  });
  const guideLines = writeGuideLines(route, stops);

  const listedLines = stops.flatMap((_, index) =>
    listNextLegLines(
      { stops, guideLines },
      {
        guide: 'santa',
        visitedStopIds: stops.slice(0, index).map(({ id }) => id),
        progressM: stops[index - 1]?.atRouteM ?? null,
      },
    ),
  );

  expect(listedLines).toEqual(
    guideLines.filter(
      ({ guide, triggerType }) =>
        guide === 'santa' && ['turn', 'approachStop'].includes(triggerType),
    ),
  );
});
