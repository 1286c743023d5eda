import { advanceWalk } from '@glimmerlane/core/walk/engine';
import { createEngineState } from '@glimmerlane/core/walk/engineState';
import { isSaveDue, NO_PROGRESS } from '@glimmerlane/core/walk/walkRecord';
import { prepareWalkTrail } from '@glimmerlane/core/walk/walkTrail';
import { createDetourPlanner } from '@glimmerlane/core/walk/detourPlanner';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusyZone } from '../../support/samplePaths';
import { createSampleGraph } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { generateTrail } from '../../support/sampleTrails';
import { simulateWalk } from '../../support/simulatedWalk';
import { createTrail, getEffectName, startEngine } from './engineHarness';

const TRAIL = createTrail('0,0 200,0 200,100 330,100 200,100 200,300', [0, 150, 430, 600, 760], {
  busyZones: [createBusyZone(20, 90), createBusyZone(120, 190)],
});
const planDetour = createDetourPlanner(createSampleGraph(SAMPLE_TOWN));

const stopIdArbitrary = fc.constantFrom(...TRAIL.stops.map(({ id }) => id), 'unknown');
const readingArbitrary = fc.record({
  type: fc.constant('reading'),
  point: fc.tuple(fc.integer({ min: -50, max: 350 }), fc.constantFrom(0, 0, 0, 12, 60, 100, 900)),
  accuracyM: fc.constantFrom(0, 5, 5, 30, 75, 500),
  delayS: fc.constantFrom(0, 0, 0, 4, 50, 130),
});
const eventArbitrary = fc.record({
  type: fc.constantFrom('manualTick', 'leadToStop'),
  stopId: stopIdArbitrary,
});
/** Readings that jump about at random, among taps. */
const actionsArbitrary = fc.array(
  fc.oneof({ arbitrary: readingArbitrary, weight: 12 }, { arbitrary: eventArbitrary, weight: 1 }),
  { minLength: 20, maxLength: 60 },
);

function applyAction(engine, action) {
  if (action.type !== 'reading') return engine.sendEvent(action);
  engine.nowMs += action.delayS * 1000;
  engine.sendReading(action.point, { accuracyM: action.accuracyM });
}

test('each stop and each line comes at most once', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const engine = startEngine(TRAIL, { planDetour });
      for (const action of actions) applyAction(engine, action);
      const names = engine.listEffects().filter(name => /^((stop|turn)-\d+|finished)$/.test(name));
      expect(names).toEqual([...new Set(names)]);
    }),
  );
});

test('nothing happens after Leave', () => {
  fc.assert(
    fc.property(actionsArbitrary, fc.nat(20), (actions, leaveIndex) => {
      const engine = startEngine(TRAIL, { planDetour });
      for (const action of actions.slice(0, leaveIndex)) applyAction(engine, action);
      engine.sendEvent({ type: 'leave' });
      const { state } = engine;
      const effects = engine.listEffects();

      for (const action of actions.slice(leaveIndex)) applyAction(engine, action);
      expect(engine.state).toBe(state);
      expect(engine.listEffects()).toEqual(effects);
    }),
  );
});

test('reminders are at least two minutes apart', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const engine = startEngine(TRAIL);
      for (const action of actions) applyAction(engine, action);
      const timesMs = engine.log
        .filter(({ name }) => name === 'reminder')
        .map(({ timeMs }) => timeMs);
      fc.pre(timesMs.length >= 2);
      const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
      expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(120_000);
    }),
  );
});

test('progress stays a distance on the route, whatever the readings', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const engine = startEngine(TRAIL, { planDetour });
      for (const action of actions) {
        applyAction(engine, action);
        const { progressM } = engine.getGuidance();
        expect(progressM >= 0 && progressM <= 761).toBe(true);
      }
    }),
  );
});

test('an event leaves the previous state unchanged', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const engine = startEngine(TRAIL);
      for (const action of actions) {
        const { state } = engine;
        const snapshot = JSON.stringify(state);
        applyAction(engine, action);
        expect(JSON.stringify(state)).toBe(snapshot);
      }
    }),
    { numRuns: 30 },
  );
});

function listStopsAndLines({ trail: description, fixes }, restartIndex = -1) {
  const trail = prepareWalkTrail(description);
  let state = createEngineState(trail, NO_PROGRESS, fixes[0].timeMs);
  let savedProgress = state.progress;
  const effects = fixes.flatMap((reading, index) => {
    if (index === restartIndex) {
      state = createEngineState(trail, JSON.parse(JSON.stringify(savedProgress)), reading.timeMs);
    }
    const step = advanceWalk(trail, state, { type: 'reading', reading, nowMs: reading.timeMs });
    state = step.state;
    if (isSaveDue(savedProgress, state.progress)) savedProgress = state.progress;
    return step.effects.filter(({ type }) => type === 'stop' || type === 'line');
  });
  return effects.map(getEffectName).sort();
}

test('restoring the saved progress at any fix loses and repeats nothing', () => {
  fc.assert(
    fc.property(fc.nat(10_000), fc.nat(10_000), (seed, restartNumber) => {
      const walk = simulateWalk(generateTrail(seed, 300), seed);
      const restartIndex = restartNumber % walk.fixes.length;
      expect(listStopsAndLines(walk, restartIndex)).toEqual(listStopsAndLines(walk));
    }),
    { numRuns: 40 },
  );
});
