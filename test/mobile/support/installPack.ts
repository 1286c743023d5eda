import { GUIDES } from '@glimmerlane/core/model/guide';
import { packInstalled } from '@glimmerlane/mobile/src/state/packs/packsSlice';
import { getPackReference } from '@glimmerlane/mobile/src/storage/packFiles';
import { getPackFilePath, MANIFEST_FILE_NAME } from '@glimmerlane/mobile/src/storage/packPaths';
import { dirname } from 'node:path/posix';
import { createSamplePack } from '../../support/samplePack';

/** Puts a sample pack on a runtime's device, with both guides, as a finished download leaves it. */
export async function installPack({ store, services }, packOptions = {}) {
  const { pack, contents } = createSamplePack(packOptions);
  const entries = pack.files.map(file => [file.path, contents.get(file.url).toString()]);
  for (const [relativePath, text] of [...entries, [MANIFEST_FILE_NAME, JSON.stringify(pack)]]) {
    const path = getPackFilePath(getPackReference(pack), relativePath);
    await services.device.files.createDirectory(dirname(path));
    await services.device.files.writeFile(path, text, 'utf8');
  }
  for (const guide of GUIDES) store.dispatch(packInstalled({ pack, guide }));
  await services.persistence.flush();
  return pack;
}
