import type { ClaimInput } from '../model/claim';
import { RequestError } from '../model/errors';
import type { Stop } from '../model/stop';
import { getCollectedLetters, isCorrectGuess } from './magicWord';

const REFUSAL_MESSAGES = {
  no_treat: 'This trail has no magic word, so there is no treat to claim.',
  word_incomplete: 'There are still letters to find. Collect them all to claim your treat.',
  wrong_guess: 'That’s not quite the magic word. Have another go!',
} as const;

export type ClaimRefusal = keyof typeof REFUSAL_MESSAGES;

/** The parts of the walk's own pack version that a claim is checked against. */
interface ClaimablePack {
  magicWord: string | null;
  stops: Pick<Stop, 'id' | 'letterIndex'>[];
}

type ClaimAttempt = Pick<ClaimInput, 'visitedStopIds' | 'guess'>;

/** Null if the claim is valid. */
export function findClaimRefusal(pack: ClaimablePack, claim: ClaimAttempt): ClaimRefusal | null {
  if (pack.magicWord === null) return 'no_treat';
  if (getCollectedLetters(pack, claim.visitedStopIds).includes(null)) return 'word_incomplete';
  return isCorrectGuess(pack.magicWord, claim.guess) ? null : 'wrong_guess';
}

export function createClaimError(refusal: ClaimRefusal): RequestError {
  return new RequestError(refusal, REFUSAL_MESSAGES[refusal]);
}
