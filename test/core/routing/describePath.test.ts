import { expect, test } from 'vitest';
import { listWayNames } from '../../support/pathInspection';
import { createStreet, createWay, planSampleRoute } from '../../support/sampleStreets';
import type { SampleWay } from '../../support/sampleStreets';

const HOLLY_LANE = createStreet('Holly Lane', [0, 0], [100, 0], [200, 0]);

function planEastwardRoute(...ways: SampleWay[]) {
  return planSampleRoute({ ways }, [
    [0, 0],
    [200, 0],
  ]);
}

test('a junction lists the ways not taken, with their bearing past a kink', () => {
  const sideStreet = createStreet('Ivy Street', [100, 0], [102, 2], [100, 4], [100, 100]);
  expect(planEastwardRoute(HOLLY_LANE, sideStreet).junctions).toMatchObject([
    {
      atRouteM: expect.closeTo(100, 0),
      otherBranches: [{ kind: 'street', name: 'Ivy Street', bearing: 0 }],
    },
  ]);
});

test('a private street is a branch, since a family could walk into it', () => {
  const privateStreet = createWay(
    { highway: 'residential', access: 'private' },
    [100, 0],
    [100, 80],
  );
  expect(planEastwardRoute(HOLLY_LANE, privateStreet).junctions).toHaveLength(1);
});

test('a way drawn on top of the route is not a branch', () => {
  const overlappingPath = createWay({ highway: 'footway' }, ...HOLLY_LANE.points);
  expect(planEastwardRoute(HOLLY_LANE, overlappingPath).junctions).toEqual([]);
});

test('a change of name starts a section but is not a junction', () => {
  const route = planEastwardRoute(
    createStreet('First', [0, 0], [100, 0]),
    createStreet('Second', [100, 0], [200, 0]),
  );
  expect(route).toMatchObject({ sections: [{ name: 'First' }, { name: 'Second' }], junctions: [] });
});

test('a separately mapped pavement takes the name of its street', () => {
  const pavement = createWay({ highway: 'footway', footway: 'sidewalk' }, [-50, 0], [250, 0]);
  const route = planEastwardRoute(pavement, createStreet('Holly Lane', [0, 7], [200, 7]));
  expect(listWayNames(route)).toEqual(['Holly Lane']);
});

test('consecutive ways of steps count as one flight', () => {
  const route = planEastwardRoute(
    createWay({ highway: 'steps', name: 'Lower' }, [0, 0], [10, 0]),
    createWay({ highway: 'steps', name: 'Upper' }, [10, 0], [20, 0]),
    createStreet('Holly Lane', [20, 0], [190, 0]),
    createWay({ highway: 'steps' }, [190, 0], [200, 0]),
  );
  expect(route.statistics.stepFlightCount).toBe(2);
});
