import { walkSchema } from '@glimmerlane/core/model/walk';
import { z } from 'zod';
import type { StoreContext } from '../store';
import { walkSettingsChanged } from './walkSettingsSlice';
import { walksRestored } from './walksSlice';

export async function restoreWalks({ store, services }: StoreContext): Promise<void> {
  await Promise.all([
    services.persistence.restoreCollection({
      format: { name: 'walk', version: 1, schema: walkSchema },
      selectRecords: state => state.walks,
      onRestored: walks => store.dispatch(walksRestored(walks)),
    }),
    services.persistence.restoreCollection({
      format: { name: 'walkSetting', version: 1, schema: z.boolean() },
      selectRecords: state => state.walkSettings,
      onRestored: settings => store.dispatch(walkSettingsChanged(settings)),
    }),
  ]);
}
