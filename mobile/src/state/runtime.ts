import { createApiClient } from '../api/createApiClient';
import type { Device } from '../device/Device';
import { createPersistence } from '../storage/persistence';
import { initializeText } from '../text/initializeText';
import { listClaimOutboxItems } from './claims/claimOutbox';
import { startClaims } from './claims/startClaims';
import { storageFailingChanged, storageRestored } from './device/deviceSlice';
import { startDevice } from './device/startDevice';
import { startKeepAwake } from './device/startKeepAwake';
import { startNotifier } from './device/startNotifier';
import { waitForStorage } from './device/waitForStorage';
import { listDraftOutboxItems } from './drafts/draftOutbox';
import { startDrafts } from './drafts/startDrafts';
import { startExplore } from './explore/startExplore';
import { listFavouriteOutboxItems } from './favourites/favouriteOutbox';
import { startFavourites } from './favourites/startFavourites';
import { startOutbox } from './outbox/outbox';
import { startPacks } from './packs/startPacks';
import { listPhotoOutboxItems } from './photos/photoOutbox';
import { startPhotos } from './photos/startPhotos';
import type { AppSettings } from './services';
import { selectToken } from './session/sessionSlice';
import { endSession, restoreSession } from './session/sessionThunks';
import { createStoreContext } from './store';
import type { StoreContext } from './store';
import { createWalkController } from './walks/walkController';
import type { WalkController } from './walks/walkController';

/** Everything that runs outside React. It outlives the screens, so a walk survives their unmounting. */
export interface Runtime extends StoreContext {
  walkController: WalkController;
  /** Resolves when stored data is loaded. */
  restoration: Promise<void>;
}

async function restoreState(context: StoreContext, walkController: WalkController): Promise<void> {
  await waitForStorage(context);
  // Walks need their packs, and starting a session adopts the signed-out favourites.
  await Promise.all([startFavourites(context), startPacks(context)]);
  await context.store.dispatch(restoreSession());
  await Promise.all([
    walkController.restoreWalks(),
    startClaims(context),
    startDrafts(context),
    startExplore(context),
    startPhotos(context),
  ]);
  startOutbox(context, [
    listClaimOutboxItems,
    listDraftOutboxItems,
    listFavouriteOutboxItems,
    listPhotoOutboxItems,
  ]);
  context.store.dispatch(storageRestored());
  await startNotifier(context);
}

export function createRuntime(device: Device, settings: AppSettings): Runtime {
  initializeText();
  const api = createApiClient({
    apiUrl: settings.apiUrl,
    getToken: () => selectToken(context.store.getState()),
    onTokenRejected: () => void context.store.dispatch(endSession('expired')),
  });
  const persistence = createPersistence(
    device.keyValueStore,
    () => context.store.getState(),
    isFailing => context.store.dispatch(storageFailingChanged(isFailing)),
  );
  const context: StoreContext = createStoreContext({ api, device, persistence, settings });
  context.store.subscribe(persistence.saveChanges);
  startDevice(context);
  startKeepAwake(context);

  const walkController = createWalkController(context);
  return { ...context, walkController, restoration: restoreState(context, walkController) };
}
