import { createDetourPlanner } from '@glimmerlane/core/walk/detourPlanner';
import { expect, test } from 'vitest';
import { createBusyZone } from '../../support/samplePaths';
import { createSampleGraph } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { createTrail, startEngine } from './engineHarness';

const TRAIL = createTrail('0,0 900,0', [800, 900], {
  busyZones: [createBusyZone(100, 140)],
  guideLines: [{ id: 'hold-hands', triggerType: 'busyRoad', atRouteM: 100 }],
});

test('the reminder comes on entering the zone, not 15 m before its line', () => {
  const engine = startEngine(TRAIL);
  engine.walkAlong('0,0 99,0');
  expect(engine.listEffects()).toEqual([]);
  engine.sendReading([101, 0]);
  expect(engine.listEffects()).toEqual(['reminder', 'hold-hands']);
});

test('entering twice within two minutes reminds once', () => {
  const engine = startEngine(TRAIL);
  engine.walkAlong('90,0 103,0 97,0');
  engine.standAt([97, 0], 100);
  engine.walkAlong('97,0 103,0');
  expect(engine.listEffects()).toEqual(['reminder', 'hold-hands']);
});

test('entering again after two minutes reminds with the stock line', () => {
  const engine = startEngine(TRAIL);
  engine.walkAlong('90,0 103,0 97,0');
  engine.standAt([97, 0], 120);
  engine.walkAlong('97,0 103,0');
  expect(engine.listEffects()).toEqual(['reminder', 'hold-hands', 'reminder', 'busyRoad']);
});

test('staying inside a zone does not repeat the reminder', () => {
  const engine = startEngine(TRAIL);
  engine.standAt([110, 0], 200);
  expect(engine.listEffects()).toEqual(['reminder', 'hold-hands']);
});

test('a detour across a main road that the route never meets reminds before the kerb', () => {
  const planDetour = createDetourPlanner(createSampleGraph(SAMPLE_TOWN));
  const engine = startEngine(createTrail('0,0 200,0', [0, 200]), { planDetour });

  // High Road runs north and south at x = 400.
  engine.walkAlong('500,0 340,0');

  expect(engine.listEffects().filter(name => name === 'busyRoad')).toHaveLength(1);
  expect(engine.getEffectPoint('reminder')[0]).toBeCloseTo(420, -1);
});
