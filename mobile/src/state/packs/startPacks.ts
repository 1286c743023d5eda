import { readManifest } from '../../storage/packFiles';
import type { StoreContext } from '../store';
import {
  installationSchema,
  installationsRestored,
  manifestRestored,
  packUninstalled,
} from './packsSlice';

export async function startPacks({ store, services }: StoreContext): Promise<void> {
  await services.persistence.restoreCollection({
    format: { name: 'pack', version: 1, schema: installationSchema },
    selectRecords: state => state.packs.installations,
    onRestored: installations => store.dispatch(installationsRestored(installations)),
  });

  await Promise.all(
    Object.values(store.getState().packs.installations).map(async installation => {
      const manifest = await readManifest(services.device.files, installation);
      // The files stay, so downloading the pack again fetches only what is damaged.
      store.dispatch(manifest ? manifestRestored(manifest) : packUninstalled(installation));
    }),
  );
}
