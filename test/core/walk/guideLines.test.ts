import { describe, expect, test } from 'vitest';
import { createTrail, startEngine } from './engineHarness';

const CORNER = createTrail('0,0 100,0 100,300', [250, 400]);
/** East, into a cul-de-sac with a stop at its end, out again, and on east. */
const CUL_DE_SAC = createTrail('0,0 100,0 100,90 100,0 300,0', [190, 480]);
const ZIGZAG = createTrail('0,0 100,0 100,100 200,100 200,200 500,200', [600, 700]);

describe('timing', () => {
  test.each([0.5, 0.7, 1.6, 1.8])('at %f m/s a turn is spoken once, about 15 m ahead', stepM => {
    const engine = startEngine(CORNER);
    engine.walkAlong('0,0 100,0 100,60', { stepM });
    expect(engine.listEffects()).toEqual(['turn-1']);
    expect(Math.abs(engine.getEffectPoint('turn-1')[0] - 85)).toBeLessThan(4);
  });

  test.each([
    { stepM: 0.1, intervalS: 0.1 },
    { stepM: 3, intervalS: 1 },
    { stepM: 5, intervalS: 1 },
    { stepM: 10, intervalS: 1 },
    { stepM: 6, intervalS: 5 },
    { stepM: 13, intervalS: 12 },
  ])('a fix every $stepM m and $intervalS s gives every turn', spacing => {
    const engine = startEngine(ZIGZAG);
    engine.walkAlong('0,0 100,0 100,100 200,100 200,200 250,200', spacing);
    expect(engine.listEffects()).toEqual(['turn-1', 'turn-2', 'turn-3', 'turn-4']);
  });

  test('after a jump, the turns behind are dropped and the current one is spoken', () => {
    const engine = startEngine(ZIGZAG);
    engine.walkAlong('0,0 40,0');
    engine.sendReading([200, 190]);
    expect(engine.listEffects()).toEqual(['turn-4']);
  });

  test('one stray fix near a corner does not fire its line', () => {
    const engine = startEngine(CORNER);
    engine.walkAlong('0,0 45,0');
    engine.sendReading([90, 0]);
    engine.walkAlong('47,0 75,0');
    expect(engine.listEffects()).toEqual([]);
  });

  test('from the far pavement, two turns 10 m apart get their one line and no alarm', () => {
    const engine = startEngine(createTrail('0,0 100,0 100,10 400,10', [300, 410]));
    engine.walkAlong('0,-10 110,-10 110,0 200,0');
    expect(engine.listEffects()).toEqual(['turn-1']);
  });

  test('lines that are due together come in route order', () => {
    const guideLines = [
      { id: 'departure', triggerType: 'turn', atRouteM: 0.5 },
      { id: 'welcome', triggerType: 'approachStop', atRouteM: 0 },
    ];
    const engine = startEngine(createTrail('0,0 300,0', [0, 300], { guideLines }));
    engine.sendReading([9, 0]);
    expect(engine.listEffects()).toEqual(['stop-1', 'welcome', 'departure']);
  });
});

describe('routes that pass a place twice', () => {
  test('the turn out of a cul-de-sac is spoken on the way out, not the way in', () => {
    const engine = startEngine(CUL_DE_SAC);
    engine.walkAlong('0,0 100,0 100,90 100,0 150,0');
    expect(engine.listEffects()).toEqual(['turn-1', 'stop-1', 'turn-2', 'turn-3']);
  });

  test('turning round short of a ticked dead end is the way out, not the wrong way', () => {
    const engine = startEngine(CUL_DE_SAC);
    engine.walkAlong('0,0 100,0 100,66 100,0 150,0');
    expect(engine.listEffects()).toEqual(['turn-1', 'stop-1', 'turn-3']);
  });

  test('a family that joins on the way out of a cul-de-sac is told the turn out of it', () => {
    const engine = startEngine(CUL_DE_SAC);
    engine.walkAlong('100,55 100,0 150,0');
    expect(engine.listEffects()).toEqual(['turn-3']);
  });

  test('a loop is begun at its start, although its end is in the same place', () => {
    const engine = startEngine(createTrail('0,0 100,0 100,100 0,100 0,0', [0, 200, 400]));
    engine.standAt([0, 6], 30);
    expect(engine.getGuidance()).toMatchObject({ targetStopId: 'stop-2', directLine: null });
    expect(engine.getGuidance().progressM).toBeLessThan(10);
  });
});

describe('setting off after a stand at a stop', () => {
  test('a turn that is still ahead is said again', () => {
    const engine = startEngine(createTrail('0,0 100,0 100,300', [88, 400]));
    engine.walkAlong('0,0 88,0');
    engine.standAt([88, 0], 40);
    expect(engine.listEffects()).toEqual(['stop-1', 'turn-1']);
    engine.walkAlong('88,0 100,0');
    expect(engine.listEffects()).toEqual(['stop-1', 'turn-1', 'turn-1 again']);
  });

  test('a family that has turned round at a dead end is told to carry on, not to turn again', () => {
    const engine = startEngine(CUL_DE_SAC);
    engine.walkAlong('0,0 100,0 100,90');
    engine.standAt([100, 90], 40);
    engine.walkAlong('100,90 100,70');
    expect(engine.listEffects()).toEqual(['turn-1', 'stop-1', 'turn-2', 'straight']);
  });
});

describe('guidance', () => {
  test('gives the next turn, the distance to the stop by the route, and the heading', () => {
    const engine = startEngine(CORNER);
    engine.walkAlong('0,0 60,0');
    const { nextTurn, targetDistanceM, position } = engine.getGuidance();
    expect(nextTurn).toEqual({ direction: 'left', distanceM: expect.closeTo(40, -0.7) });
    expect(targetDistanceM).toBeCloseTo(190, -0.7);
    expect(position.headingDeg).toBeCloseTo(90);
  });

  test('after joining late, the next stop is the lowest and the bright leg is the one ahead', () => {
    const engine = startEngine(createTrail('0,0 600,0', [0, 200, 400, 600]));
    engine.walkAlong('280,0 300,0');
    expect(engine.getGuidance()).toMatchObject({
      nextStopId: 'stop-1',
      targetStopId: 'stop-3',
      legEndM: 400,
    });
  });
});
