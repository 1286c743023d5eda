import type { ConfirmationCue, InstructionCue } from './cue';
import type { Manoeuvre } from './manoeuvre';
import { verbalizeStep } from './verbalizeStep';
import type { Clause } from './verbalizeStep';
import { formatWayName } from './verbalizeWay';
import type { Detail } from './verbalizeWay';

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

function verbalizeFirstStep(
  { steps: [step], stopId, isFollowOn }: InstructionCue,
  detail: Detail,
): string {
  const clause = verbalizeStep(step, detail);
  if (step.kind === 'depart') return formatClause(clause);
  if (stopId === null) return `${isFollowOn ? 'then ' : ''}${formatClause(clause)}`;
  if (step.kind === 'turnRound') return `when you've seen the lights, ${clause.action}`;
  return formatClause({ ...clause, action: `${clause.action} after this stop` });
}

function verbalizeSecondStep(step: Manoeuvre, detail: Detail): string {
  if (step.kind === 'continue' && step.way.kind === 'steps') return 'take the steps ahead';
  if (step.kind === 'continue' && detail !== 'brief')
    return `follow ${formatWayName(step.way, detail)} ahead`;
  return formatClause(verbalizeStep(step, detail));
}

/** Wordings of an instruction with no character in them, from the most to the least informative. */
export function verbalizeInstruction(cue: InstructionCue): string[] {
  const secondStep = cue.steps[1];
  return DETAIL_PAIRS.map(([firstDetail, secondDetail]) => {
    const firstClause = verbalizeFirstStep(cue, firstDetail);
    return secondStep
      ? `${firstClause}, then ${verbalizeSecondStep(secondStep, secondDetail)}`
      : firstClause;
  });
}

export function verbalizeConfirmation({ way }: ConfirmationCue): string[] {
  return (['named', 'described'] as const).map(
    detail => `keep following ${formatWayName(way, detail)}`,
  );
}
