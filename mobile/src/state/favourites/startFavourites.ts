import type { StoreContext } from '../store';
import { favouritesRestored, localFavouriteSchema } from './favouritesSlice';

export function startFavourites({ store, services }: StoreContext): Promise<void> {
  return services.persistence.restoreCollection({
    format: { name: 'favourite', version: 1, schema: localFavouriteSchema },
    selectRecords: state => state.favourites,
    onRestored: records => store.dispatch(favouritesRestored(records)),
  });
}
