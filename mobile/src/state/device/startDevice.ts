import { serverApi } from '../queries/serverApi';
import type { StoreContext } from '../store';
import { connectivityChanged, foregroundChanged, selectIsOnline } from './deviceSlice';

export function startDevice({ store, services }: StoreContext): void {
  services.device.network.subscribe(isOnline => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectivityChanged(isOnline));
    const { onOnline, onOffline } = serverApi.internalActions;
    store.dispatch(isOnline ? onOnline() : onOffline());
  });

  services.device.lifecycle.subscribeToForeground(isForeground => {
    store.dispatch(foregroundChanged(isForeground));
    // The user may have left to free storage, so failed writes are retried here.
    void services.persistence.flush();
  });
}
