import { describe, expect, test } from 'vitest';
import { createTrail, startEngine } from './engineHarness';

const TRAIL = createTrail('0,0 600,0', [100, 300, 600]);

describe('arrival', () => {
  test.each([
    { distanceM: 24, accuracyM: 40, readingCount: 1, isTicked: true },
    { distanceM: 26, accuracyM: 5, readingCount: 1, isTicked: false },
    { distanceM: 10, accuracyM: 41, readingCount: 1, isTicked: false },
    { distanceM: 29, accuracyM: 5, readingCount: 2, isTicked: true },
    { distanceM: 31, accuracyM: 5, readingCount: 2, isTicked: false },
    { distanceM: 99, accuracyM: 75, readingCount: 2, isTicked: true },
    { distanceM: 0, accuracyM: 76, readingCount: 2, isTicked: false },
  ])(
    '$readingCount reading(s) at $distanceM m with $accuracyM m accuracy: ticked is $isTicked',
    ({ distanceM, accuracyM, readingCount, isTicked }) => {
      const engine = startEngine(TRAIL);
      for (let index = 0; index < readingCount; index++) {
        engine.sendReading([100 - distanceM, 0], { accuracyM });
      }
      expect(engine.listEffects()).toEqual(isTicked ? ['stop-1'] : []);
    },
  );

  test('two near fixes with a far one between them do not tick', () => {
    const engine = startEngine(TRAIL);
    for (const x of [72, 60, 72]) engine.sendReading([x, 0]);
    expect(engine.listEffects()).toEqual([]);
  });

  test('crowded stops all tick, in route order', () => {
    const engine = startEngine(createTrail('0,0 600,0', [90, 100, 110, 600]));
    engine.sendReading([105, 0]);
    expect(engine.listEffects()).toEqual(['stop-1', 'stop-2', 'stop-3']);
  });

  test('the last tick plays the finish line and finishes, whatever the order', () => {
    const guideLines = [{ id: 'farewell', triggerType: 'finish', atRouteM: 600 }];
    const engine = startEngine({ ...TRAIL, guideLines });
    for (const stopId of ['stop-3', 'stop-1', 'stop-2']) {
      engine.sendEvent({ type: 'manualTick', stopId });
    }
    expect(engine.listEffects()).toEqual(['stop-3', 'stop-1', 'stop-2', 'farewell', 'finished']);
  });

  test('a tick by hand leaves a located family where they are', () => {
    const engine = startEngine(TRAIL);
    engine.walkAlong('0,0 20,0');
    engine.sendEvent({ type: 'manualTick', stopId: 'stop-2' });
    expect(engine.getGuidance()).toMatchObject({ targetStopId: 'stop-1', legEndM: 100 });
  });

  test('a tick by hand with no GPS moves the family to that stop', () => {
    const engine = startEngine(TRAIL);
    engine.sendEvent({ type: 'manualTick', stopId: 'stop-1' });
    expect(engine.state.progress).toMatchObject({ progressM: 100, distanceM: 100 });
  });
});

describe('readings that are not fixes', () => {
  test('two readings with 1,414 m accuracy tick nothing and show weak GPS', () => {
    const engine = startEngine(TRAIL);
    engine.sendReading([100, 0], { accuracyM: 1414 });
    engine.sendReading([100, 0], { accuracyM: 1414 });
    expect(engine.listEffects()).toEqual([]);
    expect(engine.getGuidance()).toMatchObject({ gpsStatus: 'weak', position: null });
  });

  test.each([{ accuracyM: -1 }, { accuracyM: NaN }, { lat: NaN }, { timeMs: 0 }])(
    'a reading with %o is ignored',
    overrides => {
      const engine = startEngine(TRAIL);
      engine.sendReading([100, 0], overrides);
      expect(engine.state.fix).toBeNull();
    },
  );

  test('a reading older than the last fix is ignored', () => {
    const engine = startEngine(TRAIL);
    engine.sendReading([0, 0]);
    engine.sendReading([100, 0], { timeMs: engine.nowMs - 2000 });
    expect(engine.listEffects()).toEqual([]);
  });

  test('one timestamp from the future does not block the rest of the walk', () => {
    const engine = startEngine(TRAIL);
    engine.sendReading([0, 0], { timeMs: engine.nowMs + 86_400_000 });
    engine.walkAlong('0,0 100,0');
    expect(engine.listEffects()).toContain('stop-1');
  });

  test('the guide says once that GPS is lost, and says when it is back', () => {
    const engine = startEngine(TRAIL);
    engine.sendReading([0, 0]);
    for (let index = 0; index < 12; index++) {
      engine.nowMs += 5000;
      engine.sendEvent({ type: 'clock', nowMs: engine.nowMs });
    }
    expect(engine.getGuidance().gpsStatus).toBe('lost');
    engine.sendReading([10, 0]);
    expect(engine.listEffects()).toEqual(['gpsLost', 'gpsRestored']);
  });
});
