import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';
import type { RootState } from './rootReducer';
import { serverApi } from './queries/serverApi';
import type { Services } from './services';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/** What a feature's start function receives. */
export interface StoreContext {
  services: Services;
  store: AppStore;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

export function createStoreContext(services: Services): StoreContext {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two checks would traverse every pack manifest on every fix.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware),
    // The default batching waits for a frame, and Android draws none in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return { services, store, startListening: listeners.startListening };
}
