import { Router } from 'express';
import { runInTransaction } from '../database/pool';
import { removePhotoFiles } from '../media/photoFiles';
import { requireUserId } from '../middleware/authorization';
import { listRenderedKeys } from '../queries/photos';
import { listOwnedTrailIds, withdrawTrails } from '../queries/trails';
import { deleteUser, getAccount, lockUser } from '../queries/users';
import type { Services } from '../services';

export function createAccountRouter(services: Services): Router {
  const { pool, mediaDirectory } = services;
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getAccount(pool, await requireUserId(services, request)));
  });

  router.delete('/me', async (request, response) => {
    const userId = await requireUserId(services, request);
    await runInTransaction(pool, async client => {
      await lockUser(client, userId);
      await withdrawTrails(client, await listOwnedTrailIds(client, userId), 'archived');
      // Files go before rows: after a failure the request can be repeated, and no file is orphaned.
      for (const renderedKey of await listRenderedKeys(client, userId)) {
        await removePhotoFiles(mediaDirectory, renderedKey);
      }
      await deleteUser(client, userId);
    });
    response.sendStatus(204);
  });

  return router;
}
