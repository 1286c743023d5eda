import type { StoreContext } from '../store';
import { storageFailingChanged } from './deviceSlice';

const RETRY_DELAY_MS = 2000;

/** Storage can fail to open on a full phone. The app warns and retries instead of starting empty. */
export async function waitForStorage(context: StoreContext): Promise<void> {
  const { store, services } = context;
  try {
    await services.device.keyValueStore.getAllKeys();
    store.dispatch(storageFailingChanged(false));
  } catch {
    store.dispatch(storageFailingChanged(true));
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    await waitForStorage(context);
  }
}
