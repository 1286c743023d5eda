import type { StoreContext } from '../store';
import {
  cachedTrailSchema,
  cachedTrailsRestored,
  exploreViewSchema,
  viewsRestored,
} from './exploreSlice';

export async function startExplore({ store, services }: StoreContext): Promise<void> {
  await Promise.all([
    services.persistence.restoreCollection({
      format: { name: 'exploreView', version: 1, schema: exploreViewSchema },
      selectRecords: state => state.explore.storedViews,
      onRestored: views => store.dispatch(viewsRestored(views)),
    }),
    services.persistence.restoreCollection({
      format: { name: 'cachedTrail', version: 1, schema: cachedTrailSchema },
      selectRecords: state => state.explore.cachedTrails,
      onRestored: trails => store.dispatch(cachedTrailsRestored(trails)),
    }),
  ]);
}
