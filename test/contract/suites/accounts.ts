import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { randomUUID } from 'node:crypto';
import { jwtDecode } from 'jwt-decode';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { requestResetCode } from '../../support/resetCode';
import { uploadSamplePhoto } from '../../support/samplePhoto';
import {
  createClaimInput,
  createPublishedTrail,
  createRoutedTrail,
  registerUser,
} from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export function describeAccounts(context: ContractContext) {
  const { url, sentMail, visitor, walker, organiser } = context;

  async function resetNewUser() {
    const user = await registerUser(url);
    const { email } = user.credentials;
    const reset = { email, code: await requestResetCode(context, email), password: 'a new one' };
    await visitor.resetPassword(reset);
    return { user, reset };
  }

  test('signing in gives a token with the account as its subject and an expiry', async () => {
    const { token } = await visitor.logIn(walker.credentials);

    const account = await connectApi(url, token).getAccount();
    expect(account).toMatchObject({ id: jwtDecode(token).sub, email: walker.credentials.email });
    expect(jwtDecode(token).exp).toBeGreaterThan(Date.now() / 1000);
  });

  test('an e-mail address registers once, whatever its case', async () => {
    const email = walker.credentials.email.toUpperCase();

    await expectRefusal(
      visitor.register({ email, password: 'mince pies', displayName: 'Ivy' }),
      'email_taken',
    );
  });

  test('a short password is refused', async () => {
    const input = { email: 'ivy@example.com', password: 'short', displayName: 'Ivy' };

    await expectRefusal(visitor.register(input), 'invalid_input', 'at least 8');
  });

  test.each([{ password: 'incorrect' }, { email: 'unknown@example.com' }])(
    'signing in with %o is refused',
    async override => {
      await expectRefusal(
        visitor.logIn({ ...walker.credentials, ...override }),
        'invalid_credentials',
      );
    },
  );

  test('creating a trail makes a walker an organiser', async () => {
    const user = await registerUser(url);
    expect((await user.getAccount()).role).toBe('walker');

    await createRoutedTrail(user);

    expect((await user.getAccount()).role).toBe('organiser');
  });

  test('a mailed code replaces the password', async () => {
    const { user, reset } = await resetNewUser();

    expect(await visitor.logIn(reset)).toHaveProperty('token');
    await expectRefusal(visitor.logIn(user.credentials), 'invalid_credentials');
  });

  test('a reset code works once', async () => {
    const { reset } = await resetNewUser();

    await expectRefusal(visitor.resetPassword(reset), 'invalid_reset_code');
  });

  test('a password reset ends earlier tokens', async () => {
    const { user } = await resetNewUser();

    await expectRefusal(user.getAccount(), 'unauthenticated');
  });

  test('a reset request for an unknown address succeeds and sends nothing', async () => {
    await visitor.requestPasswordReset({ email: 'unknown@example.com' });

    expect(sentMail.map(message => message.to)).not.toContain('unknown@example.com');
  });

  test('deleting an account ends its token at once', async () => {
    const user = await registerUser(url);

    await user.deleteAccount();

    await expectRefusal(user.getAccount(), 'unauthenticated');
  });

  test('deleting an account archives its trails', async () => {
    const user = await registerUser(url);
    const trail = await createPublishedTrail(user, { name: 'Archived Avenue' });

    await user.deleteAccount();

    await expectRefusal(visitor.getPack(trail.id), 'not_found');
    expect((await visitor.searchByName('Archived Avenue')).trails).toEqual([]);
  });

  test('deleting an account removes its photos, votes and claims', async () => {
    const user = await registerUser(url);
    const trail = await createPublishedTrail(organiser);
    await organiser.setVoting(trail.id, 'open');
    await user.castVote({ trailId: trail.id, stopId: trail.stops[0].id });
    await uploadSamplePhoto(user, trail.id);
    const { code } = await user.claimTreat(randomUUID(), createClaimInput(trail));

    await user.deleteAccount();

    expect((await organiser.listTrailPhotos(trail.id, 'pending')).photos).toEqual([]);
    expect((await organiser.getVoteResults(trail.id)).counts[0].votes).toBe(0);
    await expectRefusal(organiser.redeemClaim(trail.id, code), 'not_found');
  });
}
