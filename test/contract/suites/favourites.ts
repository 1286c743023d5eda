import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPublishedTrail, registerUser } from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export async function describeFavourites({ url, organiser }: ContractContext) {
  const trail = await createPublishedTrail(organiser);
  const stop = { trailId: trail.id, stopId: trail.stops[0].id };
  const addition = { ...stop, isFavourite: true, changedAt: '2025-12-01T18:00:00.000Z' };
  const laterRemoval = { ...stop, isFavourite: false, changedAt: '2025-12-01T19:00:00.000Z' };

  test('a favourite reaches the account’s other phones with its names', async () => {
    const user = await registerUser(url);
    await user.syncFavourites([addition]);

    expect((await user.syncFavourites([])).favourites).toEqual([
      { ...stop, trailName: trail.name, stopName: 'House 1', createdAt: addition.changedAt },
    ]);
  });

  test.each([
    ['after it', [[addition], [laterRemoval]]],
    ['before it', [[laterRemoval], [addition]]],
    ['with it', [[laterRemoval, addition]]],
  ])('a removal overrides an older addition when it arrives %s', async (_name, batches) => {
    const user = await registerUser(url);

    for (const changes of batches) await user.syncFavourites(changes);

    expect((await user.syncFavourites([])).favourites).toEqual([]);
  });

  test('unknown trails and stops are skipped without blocking other changes', async () => {
    const user = await registerUser(url);

    const { favourites } = await user.syncFavourites([
      { ...addition, trailId: 'ZZZZZZZZ' },
      { ...addition, stopId: randomUUID() },
      addition,
    ]);

    expect(favourites).toMatchObject([stop]);
  });
}
