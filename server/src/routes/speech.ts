import { getStockWordings } from '@glimmerlane/core/directions/stockLines';
import { guideLineSchema, guideSchema } from '@glimmerlane/core/model/guide';
import type { Guide, SpeechSample } from '@glimmerlane/core/model/guide';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import { requireTrailOwner } from '../middleware/authorization';
import type { Services } from '../services';

const previewInputSchema = guideLineSchema.pick({ guide: true, text: true });

export function createSpeechRouter(services: Services): Router {
  const router = Router();

  async function createSample(guide: Guide, text: string): Promise<SpeechSample> {
    const { mp3, durationMs } = await services.speech.synthesize(guide, text);
    return { text, mp3Base64: mp3.toString('base64'), durationMs };
  }

  router.get('/guides/:guide/greeting', async (request, response) => {
    const guide = parseInput(guideSchema, request.params.guide);
    const [greeting] = getStockWordings(guide, 'greeting');
    response.json(await createSample(guide, greeting));
  });

  router.post('/trails/:id/speech', async (request, response) => {
    const { userId } = await requireTrailOwner(services, request);
    await services.rateLimiter.consume('speech', request, userId);
    const { guide, text } = parseInput(previewInputSchema, request.body);
    response.json(await createSample(guide, text));
  });

  return router;
}
