import { RequestError } from '@glimmerlane/core/model/errors';
import { Router } from 'express';
import type { Services } from '../services';

export function createHealthRouter({ pool }: Services): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new RequestError('unavailable', 'The database is not answering.');
    });
    response.json({ status: 'ok' });
  });

  return router;
}
