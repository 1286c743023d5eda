import { RequestError } from '../model/errors';
import type { ErrorCode } from '../model/errors';

const REFUSALS = {
  signedOut: ['unauthenticated', 'Please sign in to carry on.'],
  emailTaken: ['email_taken', 'That e-mail address already has an account. Try signing in.'],
  invalidCredentials: ['invalid_credentials', 'That e-mail address and password don’t match.'],
  invalidResetCode: [
    'invalid_reset_code',
    'That code isn’t right, or it has expired. Check it, or ask for a new one.',
  ],
  notOwner: ['forbidden', 'Only this trail’s organiser can do that.'],
  trailNotFound: ['not_found', 'Trail not found'],
  packNotFound: ['not_found', 'We couldn’t find that version of the trail.'],
  staleRevision: [
    'stale_revision',
    'This trail has been changed somewhere else. Please load the newer version first.',
  ],
  votingNotStarted: ['voting_not_open', 'Voting hasn’t opened yet.'],
  votingClosed: ['voting_not_open', 'Voting has closed.'],
  stopNotOnTrail: ['invalid_stop', 'That stop isn’t on this trail.'],
  notPhotoPoint: ['invalid_stop', 'That stop isn’t one of this trail’s photo points.'],
  photoNotFound: ['not_found', 'Photo not found'],
  photoIdTaken: ['id_conflict', 'This photo has already been sent from another account.'],
  walkIdTaken: ['id_conflict', 'This walk has already claimed a treat on another trail.'],
  claimNotFound: ['not_found', 'No one has claimed a treat on this trail with that code.'],
  alreadyRedeemed: ['already_redeemed', 'That code has already been used.'],
} satisfies Record<string, [code: ErrorCode, message: string]>;

export function createRefusal(reason: keyof typeof REFUSALS): RequestError {
  const [code, message] = REFUSALS[reason];
  return new RequestError(code, message);
}
