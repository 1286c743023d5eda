import { createDetourPlanner } from '@glimmerlane/core/walk/detourPlanner';
import { NO_PROGRESS } from '@glimmerlane/core/walk/walkRecord';
import { describe, expect, test } from 'vitest';
import { createSampleGraph, createStreet, toSampleLocation } from '../../support/sampleStreets';
import { createTrail, startEngine } from './engineHarness';

const GRID_LINES_M = [-100, 0, 100, 200, 300, 400];
const planDetour = createDetourPlanner(
  createSampleGraph({
    ways: GRID_LINES_M.flatMap(lineM => [
      createStreet(`Street ${lineM}`, ...GRID_LINES_M.map(x => [x, lineM])),
      createStreet(`Avenue ${lineM}`, ...GRID_LINES_M.map(y => [lineM, y])),
    ]),
  }),
);
/** Stops at (50, 0), (200, 150) and (200, 300). */
const TRAIL = createTrail('0,0 200,0 200,300', [50, 350, 500]);

function listEffectsExceptStraight(engine) {
  return engine.listEffects().filter(name => name !== 'straight');
}

describe('leaving the route', () => {
  test('a missed turn is announced once, within 50 m, and so is the return', () => {
    const engine = startEngine(TRAIL);
    engine.walkAlong('120,0 280,0 200,0 200,60');
    expect(engine.listEffects()).toEqual(['turn-1', 'offRoute', 'backOnRoute']);
    expect(engine.getEffectPoint('offRoute')[0]).toBeLessThan(250);
  });

  test('the way back is spoken, up to the turn on to the route', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('120,0 245,0 200,0 200,60');
    expect(engine.listEffects()).toEqual(['turn-1', 'offRoute', 'uTurn', 'right', 'backOnRoute']);
  });

  test('a family that walks on is not told to turn round every few steps', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('120,0 290,0');
    expect(engine.listEffects().filter(name => name === 'uTurn')).toHaveLength(1);
  });

  test('the way back is drawn along streets', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('120,0 240,0');
    const { routeStatus, detour } = engine.getGuidance();
    const corner = toSampleLocation([200, 0]);
    expect(routeStatus).toBe('offRoute');
    expect(detour).toContainEqual([expect.closeTo(corner.lng, 5), expect.closeTo(corner.lat, 5)]);
  });

  test('a family that goes round the block is led back to the route further on', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('120,0 300,0 300,100 200,100 200,150');
    expect(engine.listEffects().slice(-3)).toEqual(['right', 'backOnRoute', 'stop-2']);
  });

  test('walking up to a display that is set back from the street is not straying', () => {
    const setBackStop = { ...TRAIL.stops[0], location: toSampleLocation([50, 48]), radiusM: 60 };
    const engine = startEngine({ ...TRAIL, stops: [setBackStop, ...TRAIL.stops.slice(1)] });
    engine.walkAlong('0,0 50,0 50,42 50,0 90,0');
    expect(engine.listEffects()).not.toContain('offRoute');
  });
});

describe('going the wrong way', () => {
  test('is announced once, and so is turning round again', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('0,0 160,0 100,0 140,0');
    expect(engine.listEffects()).toEqual(['stop-1', 'wrongWay', 'backOnRoute']);
    expect(engine.getEffectPoint('wrongWay')[0]).toBeGreaterThan(125);
  });

  test('a turn walked a second time gets the stock line for its direction', () => {
    const engine = startEngine(TRAIL);
    engine.walkAlong('0,0 200,0 200,30 200,0 130,0 200,0');
    expect(engine.listEffects()).toEqual(['stop-1', 'turn-1', 'wrongWay', 'backOnRoute', 'left']);
  });

  test('walking back along the first leg to the first stop is not the wrong way', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('170,0 50,0 120,0');
    expect(listEffectsExceptStraight(engine)).toEqual(['leadToTrail', 'stop-1', 'backOnRoute']);
  });

  test('a family that walks the whole trail backwards is led from stop to stop', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('200,300 200,0 50,0');
    expect(engine.listEffects()).not.toContain('turn-1');
    expect(engine.listEffects()).not.toContain('wrongWay');
    expect(engine.listEffects().at(-1)).toBe('finished');
  });
});

describe('starting away from the route', () => {
  test('the guide leads along streets to the first stop', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('-40,-100 0,-100 0,0 50,0');
    expect(engine.listEffects()).toEqual(['leadToTrail', 'left', 'right', 'backOnRoute', 'stop-1']);
  });

  test('a resumed walk is led to the stop after the last one ticked', () => {
    const progress = { ...NO_PROGRESS, visitedStopIds: ['stop-1'], progressM: 120 };
    const engine = startEngine(TRAIL, { planDetour, progress });
    engine.standAt([300, 100], 5);
    expect(engine.getGuidance()).toMatchObject({
      targetStopId: 'stop-2',
      targetDistanceM: expect.closeTo(150, -0.5),
    });
  });

  test('outside the area of the pack, it gives direction and distance', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('50,-2100 50,-2000');
    expect(engine.listEffects()).toEqual(['outsideArea']);
    expect(engine.getGuidance()).toMatchObject({
      detour: null,
      directLine: { bearingDeg: expect.closeTo(0, 0), distanceM: expect.closeTo(2000, 0) },
    });
  });

  test('on reaching the streets of the pack, the guide takes over', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('0,-600 0,-80', { stepM: 10, intervalS: 10 });
    expect(engine.listEffects()).toEqual(['outsideArea', 'leadToTrail']);
  });
});

describe('missed stops', () => {
  test('a family that joins late is led to the missed stop only at the end of the route', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('200,50 200,300');
    expect(engine.listEffects().slice(0, 3)).toEqual(['stop-2', 'stop-3', 'leadToMissedStop']);
    expect(engine.getEffectPoint('leadToMissedStop')[1]).toBeGreaterThan(285);
    expect(engine.getGuidance()).toMatchObject({
      targetStopId: 'stop-1',
      detour: expect.any(Array),
    });
  });

  test('following the way to a missed stop raises no alarm', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('200,50 200,300 100,300 100,0 50,0');
    expect(engine.listEffects()).not.toContain('offRoute');
    expect(engine.listEffects()).not.toContain('wrongWay');
    expect(engine.listEffects().at(-1)).toBe('finished');
  });

  test('a tap leads to a missed stop at once', () => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('200,20 200,45');
    engine.sendEvent({ type: 'leadToStop', stopId: 'stop-1' });
    engine.walkAlong('200,45 200,0 50,0 200,0');
    expect(listEffectsExceptStraight(engine)).toEqual([
      'leadToMissedStop',
      'uTurn',
      'right',
      'stop-1',
      'turn-1',
    ]);
  });

  test.each([
    { type: 'leadToStop', stopId: null },
    { type: 'manualTick', stopId: 'stop-1' },
  ])('$type ends the detour to a requested stop', event => {
    const engine = startEngine(TRAIL, { planDetour });
    engine.walkAlong('200,20 200,45');
    engine.sendEvent({ type: 'leadToStop', stopId: 'stop-1' });
    engine.sendEvent(event);
    expect(engine.getGuidance()).toMatchObject({ targetStopId: 'stop-2', detour: null });
  });
});
