import { replayWalk } from '@glimmerlane/dev/replay/replayWalk';
import { describe, expect, test } from 'vitest';
import { generateTrail } from '../../support/sampleTrails';
import { getOnTimePercent, scoreWalk, sumScores } from '../../support/scoreWalk';
import { simulateWalk, WALK_SCENARIOS } from '../../support/simulatedWalk';

const WALK_COUNT = 6;

describe('simulated families', () => {
  test.each([
    { scenario: 'typical', minPercent: 99 },
    { scenario: 'poor signal', minPercent: 92 },
    { scenario: '300 m with no fixes', minPercent: 99 },
    { scenario: 'joining late', minPercent: 99 },
    { scenario: 'a wrong turn', minPercent: 99 },
    { scenario: 'the far pavement', minPercent: 92 },
    { scenario: 'jittery fixes', minPercent: 99 },
    { scenario: 'a fix every 5 s', minPercent: 95 },
  ])(
    '$scenario: $minPercent% of turns are on time, and only real wrong turns raise an alarm',
    ({ scenario, minPercent }) => {
      const scores = Array.from({ length: WALK_COUNT }, (_, seed) => {
        const walk = simulateWalk(generateTrail(seed + 100, 1000), seed, WALK_SCENARIOS[scenario]);
        return scoreWalk(walk, replayWalk(walk));
      });
      expect(getOnTimePercent(scores)).toBeGreaterThanOrEqual(minPercent);
      expect(sumScores(scores, 'falseAlarmCount')).toBe(0);
      expect(sumScores(scores, 'caughtWrongTurnCount')).toBe(sumScores(scores, 'wrongTurnCount'));
    },
  );
});
