import { getPositionAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import { measureDistanceM } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { PlannedRoute } from '@glimmerlane/core/routing/plannedRoute';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listWayNames, toSamplePoint } from '../../support/pathInspection';
import { createWay, planSampleRoute } from '../../support/sampleStreets';

const GRID_LINES_M = [0, 100, 200, 300, 400];
const PUBLIC_TAGS = ['residential', 'primary', 'footway', 'steps'].map(highway => ({ highway }));
const PRIVATE_TAGS = { highway: 'residential', access: 'private', name: 'Private' };

function createLineTagsArbitrary(choices: { highway: string }[]) {
  const { length } = GRID_LINES_M;
  return fc.array(fc.constantFrom(...choices), { minLength: length, maxLength: length });
}

const coordinateArbitrary = fc.oneof(
  fc.integer({ min: -20, max: 420 }),
  fc.constantFrom(...GRID_LINES_M),
);

/** A grid of streets. Every row and the first column are public, so it is connected. */
const townArbitrary = fc.record({
  rowTags: createLineTagsArbitrary(PUBLIC_TAGS),
  columnTags: createLineTagsArbitrary([...PUBLIC_TAGS, PRIVATE_TAGS]).filter(
    ([first]) => first !== PRIVATE_TAGS,
  ),
  middlePins: fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { maxLength: 6 }),
});

type MainRoadPredicate = (point: number[]) => boolean;

function assertForAnyRoute(check: (route: PlannedRoute, isOnMainRoad: MainRoadPredicate) => void) {
  fc.assert(
    fc.property(townArbitrary, ({ rowTags, columnTags, middlePins }) => {
      const ways = GRID_LINES_M.flatMap((lineM, index) => [
        createWay(rowTags[index], ...GRID_LINES_M.map((x): Point => [x, lineM])),
        createWay(columnTags[index], ...GRID_LINES_M.map((y): Point => [lineM, y])),
      ]);
      check(planSampleRoute({ ways }, [[30, 10], ...middlePins, [400, 400]]), ([x, y]) =>
        [columnTags[x / 100], rowTags[y / 100]].some(tags => tags?.highway === 'primary'),
      );
    }),
  );
}

function createPositionLookup(route: PlannedRoute) {
  const line = measureLine(route.coordinates);
  return (atRouteM: number) => getPositionAt(line, atRouteM);
}

test('stops are in order, from the start of the route to its end', () => {
  assertForAnyRoute(route => {
    const distancesM = route.stops.map(stop => stop.atRouteM);
    const middleDistancesM = distancesM.slice(1, -1).sort((first, second) => first - second);
    expect(distancesM).toEqual([0, ...middleDistancesM, route.lengthM]);
  });
});

test('the route passes each street position at its atRouteM', () => {
  assertForAnyRoute(route => {
    const getPosition = createPositionLookup(route);
    for (const { atRouteM, streetPosition } of route.stops) {
      expect(measureDistanceM(getPosition(atRouteM), streetPosition)).toBeLessThan(0.01);
    }
  });
});

test('sections cover the route without gaps', () => {
  assertForAnyRoute(({ sections, lengthM }) => {
    expect([0, ...sections.map(section => section.endM)]).toEqual([
      ...sections.map(section => section.startM),
      lengthM,
    ]);
  });
});

test('no route uses a private way', () => {
  assertForAnyRoute(route => expect(listWayNames(route)).not.toContain('Private'));
});

test('every point on a main road is inside a busy zone', () => {
  assertForAnyRoute((route, isOnMainRoad) => {
    const getPosition = createPositionLookup(route);
    const samples = Array.from({ length: route.lengthM / 10 }, (_, index) =>
      getPosition(index * 10),
    );
    const uncoveredPositions = [...route.coordinates, ...samples]
      .filter(position => isOnMainRoad(toSamplePoint(position)))
      .filter(
        position => !route.busyZones.some(zone => booleanPointInPolygon(position, zone.polygon)),
      );
    expect(uncoveredPositions).toEqual([]);
  });
});

test('every busy zone contains a point of the route on a main road', () => {
  assertForAnyRoute((route, isOnMainRoad) => {
    const mainRoadPositions = route.coordinates.filter(position =>
      isOnMainRoad(toSamplePoint(position)),
    );
    for (const { polygon } of route.busyZones) {
      expect(mainRoadPositions.some(position => booleanPointInPolygon(position, polygon))).toBe(
        true,
      );
    }
  });
});
