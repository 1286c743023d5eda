import type { ComfortCue, InstructionCue } from './cue';
import type { Manoeuvre } from './manoeuvre';
import { wordStep } from './wordStep';
import type { Clause } from './wordStep';
import { nameWay } from './wordWay';
import type { Detail } from './wordWay';

/** For two joined steps, from the most to the least informative. */
const DETAIL_PAIRS: [Detail, Detail][] = [
  ['named', 'named'],
  ['described', 'named'],
  ['brief', 'named'],
  ['described', 'described'],
  ['brief', 'described'],
  ['brief', 'brief'],
];

/** A longer action is followed by a comma, which the synthesiser voices as a pause. */
const MAX_UNPUNCTUATED_WORD_COUNT = 3;

function formatClause({ action, target }: Clause): string {
  if (!target) return action;
  return action.split(' ').length > MAX_UNPUNCTUATED_WORD_COUNT
    ? `${action}, ${target}`
    : `${action} ${target}`;
}

function wordFirstStep(
  { steps: [step], stopId, isFollowOn }: InstructionCue,
  detail: Detail,
): string {
  const clause = wordStep(step, detail);
  if (step.kind === 'depart') return formatClause(clause);
  if (stopId === null) return `${isFollowOn ? 'then ' : ''}${formatClause(clause)}`;
  if (step.kind === 'turnRound') return `when you've seen the lights, ${clause.action}`;
  return formatClause({ ...clause, action: `${clause.action} after this stop` });
}

function wordSecondStep(step: Manoeuvre, detail: Detail): string {
  if (step.kind === 'continue' && step.way.kind === 'steps') return 'take the steps ahead';
  if (step.kind === 'continue' && detail !== 'brief')
    return `follow ${nameWay(step.way, detail)} ahead`;
  return formatClause(wordStep(step, detail));
}

/** Wordings of an instruction with no character in them, from the most to the least informative. */
export function wordInstruction(cue: InstructionCue): string[] {
  const secondStep = cue.steps[1];
  return DETAIL_PAIRS.map(([firstDetail, secondDetail]) => {
    const firstClause = wordFirstStep(cue, firstDetail);
    return secondStep
      ? `${firstClause}, then ${wordSecondStep(secondStep, secondDetail)}`
      : firstClause;
  });
}

export function wordComfort({ way }: ComfortCue): string[] {
  return (['named', 'described'] as const).map(detail => `keep following ${nameWay(way, detail)}`);
}
