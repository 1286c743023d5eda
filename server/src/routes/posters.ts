import { Router } from 'express';
import { requireTrailOwner } from '../middleware/authorization';
import { renderPoster } from '../poster/renderPoster';
import { getDraft } from '../queries/drafts';
import type { Services } from '../services';

export function createPostersRouter(services: Services): Router {
  const router = Router();

  router.get('/trails/:id/poster', async (request, response) => {
    const { trailId, userId } = await requireTrailOwner(services, request);
    await services.rateLimiter.consume('poster', request, userId);
    const pdf = await renderPoster(await getDraft(services.pool, trailId));
    if (request.accepts('pdf')) response.attachment(`glimmerlane-${trailId}.pdf`).send(pdf);
    else response.json({ pdfBase64: pdf.toString('base64') });
  });

  return router;
}
