import { isAnyOf } from '@reduxjs/toolkit';
import {
  foregroundChanged,
  selectIsForeground,
  selectIsSystemPromptOpen,
} from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import type { StoreContext } from '../store';
import { guidanceChanged, selectIsServiceFailing } from './guidanceSlice';
import { selectIsPocketMode } from './walkSettingsSlice';
import { pauseActiveWalk } from './walkThunks';

function selectIsPauseDue(state: RootState): boolean {
  const canRunInBackground = selectIsPocketMode(state) && !selectIsServiceFailing(state);
  return !selectIsForeground(state) && !canRunInBackground && !selectIsSystemPromptOpen(state);
}

/** Without pocket mode, backgrounding pauses the walk. The app's own prompts do not count. */
export function pauseInBackground({ store, startListening }: StoreContext): void {
  let wasPauseDue = false;
  startListening({
    matcher: isAnyOf(foregroundChanged, guidanceChanged),
    effect(action) {
      const isPauseDue = selectIsPauseDue(store.getState());
      // A prompt closes just before the app returns, or never returns if the user left from it.
      // Two fixes in a row tell the cases apart.
      const isConfirmed = foregroundChanged.match(action) || wasPauseDue;
      wasPauseDue = isPauseDue;
      if (isPauseDue && isConfirmed) store.dispatch(pauseActiveWalk());
    },
  });
}
