import { createSamplePack, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { sendJson, startHttpServer } from '../support/httpServer';

/**
 * Serves the sample trail and its pack. `faults` maps a file's path to a handler that answers in its
 * place, and `publishVersion` replaces the pack.
 */
export async function startPackServer() {
  let sample = createSamplePack();
  const faults = new Map();
  const requestedPaths = [];

  const apiUrl = await startHttpServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const { pack, contents } = sample;
    if (pathname === `/trails/${SAMPLE_TRAIL_ID}/pack`) return sendJson(response, pack);

    const file = pack.files.find(({ url }) => url === pathname);
    if (!file)
      return sendJson(response, { error: { code: 'not_found', message: 'Not found' } }, 404);

    requestedPaths.push(file.path);
    const fault = faults.get(file.path);
    return fault ? fault(response, contents.get(file.url)) : response.end(contents.get(file.url));
  });

  return {
    apiUrl,
    faults,
    requestedPaths,
    getPack: () => sample.pack,
    publishVersion: options => void (sample = createSamplePack(options)),
  };
}
