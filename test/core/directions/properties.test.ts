import { findManoeuvres } from '@glimmerlane/core/directions/findManoeuvres';
import { getSide } from '@glimmerlane/core/directions/manoeuvre';
import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { Point } from '@glimmerlane/core/geo/projection';
import { guideLineSchema, GUIDES } from '@glimmerlane/core/model/guide';
import { stopSchema } from '@glimmerlane/core/model/stop';
import { NoRouteError } from '@glimmerlane/core/routing/routeErrors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStreet, createWay } from '../../support/sampleStreets';
import { CROSSING, FOOTPATH, PAVEMENT, writeScript } from './scripts';

const GRID_INDEXES = [0, 1, 2, 3];
const GRID_EDGES = GRID_INDEXES.flatMap(line =>
  GRID_INDEXES.slice(1).flatMap((index): Point[][] => [
    [
      [index - 1, line],
      [index, line],
    ],
    [
      [line, index - 1],
      [line, index],
    ],
  ]),
);

const nameArbitrary = fc
  .oneof(
    fc.lorem({ maxCount: 12 }),
    fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
    fc.stringMatching(/^[a-z {}$&.\n]{1,60}$/, { size: 'max' }),
  )
  .filter(name => stopSchema.shape.name.safeParse(name).success);
const tagsArbitrary = fc
  .tuple(
    fc.constantFrom(
      ...['residential', 'primary', 'service', 'steps'].map(highway => ({ highway })),
      FOOTPATH,
      PAVEMENT,
      CROSSING,
    ),
    nameArbitrary,
  )
  .map(([tags, name]) => ({ ...tags, name }));
const coordinateArbitrary = fc.integer({ min: 0, max: 300 }).map(value => value / 100);

/** Random stops on a sheared grid of random ways, with blocks from 5 m to 120 m. */
const trailArbitrary = fc
  .record({
    blockM: fc.constantFrom(5, 9, 18, 40, 120),
    shear: fc.constantFrom(0, 0.5, 1),
    edgeTags: fc.array(tagsArbitrary, {
      minLength: GRID_EDGES.length,
      maxLength: GRID_EDGES.length,
    }),
    stops: fc.array(
      fc.record({
        pin: fc.tuple(coordinateArbitrary, coordinateArbitrary),
        name: nameArbitrary,
        isPhotoPoint: fc.boolean(),
      }),
      { minLength: 2, maxLength: 10 },
    ),
  })
  .map(({ blockM, shear, edgeTags, stops }) => {
    const toMetres = ([x, y]: Point): Point => [Math.round((x + y * shear) * blockM), y * blockM];
    const ways = GRID_EDGES.map((edge, index) => createWay(edgeTags[index], ...edge.map(toMetres)));
    return { ways, stops, pins: stops.map(stop => toMetres(stop.pin)) };
  });

function assertForAnyScript(assertScript: (script: ReturnType<typeof writeScript>) => void) {
  const property = fc.property(trailArbitrary, ({ ways, pins, stops }) => {
    try {
      assertScript(writeScript(ways, pins, stops));
    } catch (error) {
      // Stops that all snap to one point have no route.
      fc.pre(!(error instanceof NoRouteError));
      throw error;
    }
  });
  fc.assert(property, { endOnFailure: true });
}

test('no line exceeds 14 words, whatever the names', () => {
  assertForAnyScript(({ lines }) => {
    expect(lines.filter(line => line.text.split(/\s+/).length > 14)).toEqual([]);
  });
});

test('every line passes the schema that a saved draft must pass', () => {
  assertForAnyScript(({ lines }) => {
    expect(lines.filter(line => !guideLineSchema.safeParse(line).success)).toEqual([]);
  });
});

test('line ids are unique', () => {
  assertForAnyScript(({ lines }) => {
    expect(new Set(lines.map(line => line.id)).size).toBe(lines.length);
  });
});

test("each guide's lines are in route order and within the route", () => {
  assertForAnyScript(({ lines, route }) => {
    for (const guide of GUIDES) {
      const distancesM = [
        ...lines.filter(line => line.guide === guide).map(line => line.atRouteM),
        route.lengthM,
      ];
      expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
    }
  });
});

test('every stop is announced once, in order', () => {
  assertForAnyScript(({ announcements, stops }) => {
    expect(announcements.map(line => line.stopId)).toEqual(stops.map(stop => stop.id));
  });
});

test("the way on from a stop follows that stop's announcement", () => {
  assertForAnyScript(({ lines, stops }) => {
    const firstLines = stops.map(stop => lines.find(line => line.stopId === stop.id));
    expect(firstLines.filter(line => line?.triggerType !== 'approachStop')).toEqual([]);
  });
});

test('no line has the text of the line before it', () => {
  assertForAnyScript(({ lines }) => {
    expect(lines.filter((line, index) => line.text === lines[index - 1]?.text)).toEqual([]);
  });
});

test('on a street grid, every turn at a junction has a manoeuvre to the same side', () => {
  const ways = GRID_EDGES.map((edge, index) =>
    createStreet(`Street ${index}`, ...edge.map(([x, y]): Point => [x * 100, y * 100])),
  );
  const midBlockPins = GRID_EDGES.map(([from, to]): Point => [
    (from[0] + to[0]) * 50,
    (from[1] + to[1]) * 50,
  ]);
  fc.assert(
    fc.property(fc.shuffledSubarray(midBlockPins, { minLength: 2, maxLength: 6 }), pins => {
      const { route } = writeScript(ways, pins);
      const line = measureLine(route.coordinates);
      const expectedSides = route.junctions.flatMap(({ atRouteM }) => {
        const [from, corner, to] = [-1, 0, 1].map(offsetM => getPointAt(line, atRouteM + offsetM));
        const crossProduct =
          (corner[0] - from[0]) * (to[1] - corner[1]) - (corner[1] - from[1]) * (to[0] - corner[0]);
        if (Math.abs(crossProduct) < 0.5) return [];
        return crossProduct > 0 ? 'left' : 'right';
      });
      expect(findManoeuvres(route).flatMap(({ direction }) => getSide(direction) ?? [])).toEqual(
        expectedSides,
      );
    }),
  );
});
