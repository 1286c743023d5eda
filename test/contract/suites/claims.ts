import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createUuid } from '../../support/samplePack';
import { createClaimInput, createDraftInput, createPublishedTrail } from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export async function describeClaims({ visitor, organiser }: ContractContext) {
  const trail = await createPublishedTrail(organiser);
  const claim = createClaimInput(trail);

  test('a complete word and a correct guess give a six-character code', async () => {
    expect((await visitor.claimTreat(randomUUID(), claim)).code).toMatch(/^[0-9A-Z]{6}$/);
  });

  test.each([
    ['a missing letter', { visitedStopIds: [1, 2, 2].map(createUuid) }, 'word_incomplete'],
    ['a wrong guess', { guess: 'ivy' }, 'wrong_guess'],
    ['an unknown pack version', { packVersion: 2 }, 'not_found'],
  ] as const)('a claim with %s is refused', async (_name, overrides, code) => {
    await expectRefusal(visitor.claimTreat(randomUUID(), { ...claim, ...overrides }), code);
  });

  test('a trail without a word has no treat', async () => {
    const plainTrail = await createPublishedTrail(organiser, { magicWord: null });

    await expectRefusal(visitor.claimTreat(randomUUID(), createClaimInput(plainTrail)), 'no_treat');
  });

  test('an unpublished trail refuses claims', async () => {
    const draft = await organiser.unpublishTrail((await createPublishedTrail(organiser)).id);

    await expectRefusal(visitor.claimTreat(randomUUID(), createClaimInput(draft)), 'not_found');
  });

  test('a claim repeated after an unpublish returns the same code', async () => {
    const input = createClaimInput(await createPublishedTrail(organiser));
    const walkId = randomUUID();
    const firstReply = await visitor.claimTreat(walkId, input);

    await organiser.unpublishTrail(input.trailId);

    expect(await visitor.claimTreat(walkId, input)).toEqual(firstReply);
  });

  test('racing claims for one walk get one code', async () => {
    const walkId = randomUUID();

    const replies = await Promise.all(
      Array.from({ length: 20 }, () => visitor.claimTreat(walkId, claim)),
    );

    expect(new Set(replies.map(reply => reply.code)).size).toBe(1);
  });

  test('a walk cannot claim on a second trail', async () => {
    const walkId = randomUUID();
    await visitor.claimTreat(walkId, createClaimInput(await createPublishedTrail(organiser)));

    await expectRefusal(visitor.claimTreat(walkId, claim), 'id_conflict');
  });

  test('a claim is checked against the walk’s own pack version', async () => {
    const firstVersion = await createPublishedTrail(organiser);
    await organiser.saveDraft(firstVersion.id, createDraftInput({ magicWord: 'IVY' }));
    const secondVersion = await publishAndWait(organiser, firstVersion.id);

    expect(await visitor.claimTreat(randomUUID(), createClaimInput(firstVersion))).toHaveProperty(
      'code',
    );
    await expectRefusal(
      visitor.claimTreat(randomUUID(), createClaimInput(secondVersion)),
      'wrong_guess',
    );
  });

  test('a code is redeemed once', async () => {
    const { code } = await visitor.claimTreat(randomUUID(), claim);

    expect(await organiser.redeemClaim(trail.id, code.toLowerCase())).toMatchObject({ code });

    await expectRefusal(organiser.redeemClaim(trail.id, code), 'already_redeemed');
  });

  test('a code cannot be redeemed on another trail', async () => {
    const { code } = await visitor.claimTreat(randomUUID(), claim);
    const otherTrail = await createPublishedTrail(organiser);

    await expectRefusal(organiser.redeemClaim(otherTrail.id, code), 'not_found');
  });
}
