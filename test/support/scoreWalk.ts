import type { ReplayEvent } from '@glimmerlane/dev/replay/replayWalk';
import type { SimulatedWalk } from './simulatedWalk';

const ON_TIME_LEAD_M = 30;
const DUE_LEAD_M = 15;
const CAUGHT_WITHIN_M = 50;

interface WalkScore {
  /** Turns that had a fix in the 15 m before them, and those spoken in the 30 m before them. */
  dueTurnCount: number;
  onTimeTurnCount: number;
  wrongTurnCount: number;
  caughtWrongTurnCount: number;
  falseAlarmCount: number;
}

export function scoreWalk(
  { trail, truePositions }: SimulatedWalk,
  events: ReplayEvent[],
): WalkScore {
  function isWithinLead(turnM: number, fixIndex: number, leadM: number): boolean {
    const remainingM = turnM - truePositions[fixIndex].atRouteM;
    return remainingM >= 0 && remainingM <= leadM;
  }

  const dueTurns = trail.guideLines.filter(
    ({ triggerType, atRouteM }) =>
      triggerType === 'turn' &&
      atRouteM - truePositions[0].atRouteM > ON_TIME_LEAD_M &&
      truePositions.some((_, fixIndex) => isWithinLead(atRouteM, fixIndex, DUE_LEAD_M)),
  );
  const onTimeTurns = dueTurns.filter(({ id, atRouteM }) => {
    const event = events.find(each => each.type === 'line' && each.id === id);
    return event !== undefined && isWithinLead(atRouteM, event.fix, ON_TIME_LEAD_M);
  });
  const alarmDistancesM = events
    .filter(({ type }) => type === 'offRoute' || type === 'wrongWay')
    .map(({ fix }) => truePositions[fix].strayedM);

  return {
    dueTurnCount: dueTurns.length,
    onTimeTurnCount: onTimeTurns.length,
    wrongTurnCount: Number(truePositions.some(({ strayedM }) => strayedM !== null)),
    caughtWrongTurnCount: Number(
      alarmDistancesM.some(strayedM => strayedM !== null && strayedM <= CAUGHT_WITHIN_M),
    ),
    falseAlarmCount: alarmDistancesM.filter(strayedM => strayedM === null).length,
  };
}

export function sumScores(scores: WalkScore[], key: keyof WalkScore): number {
  return scores.reduce((sum, score) => sum + score[key], 0);
}

export function getOnTimePercent(scores: WalkScore[]): number {
  return (100 * sumScores(scores, 'onTimeTurnCount')) / sumScores(scores, 'dueTurnCount');
}
