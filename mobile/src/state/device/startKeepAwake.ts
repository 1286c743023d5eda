import { selectIsAnyPackDownloading } from '../packs/packsSlice';
import type { RootState } from '../rootReducer';
import type { StoreContext } from '../store';
import { selectActiveWalk } from '../walks/walksSlice';
import { selectIsForeground } from './deviceSlice';

function selectShouldKeepAwake(state: RootState): boolean {
  const isInUse = selectActiveWalk(state) !== undefined || selectIsAnyPackDownloading(state);
  // Android's flag belongs to the activity, so it is set again on each return to the foreground.
  return isInUse && selectIsForeground(state);
}

/** Unlocking a phone in gloves is hard, and iOS suspends a download when the screen locks. */
export function startKeepAwake({ services, startListening }: StoreContext): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectShouldKeepAwake(state) !== selectShouldKeepAwake(previous),
    effect: (_action, { getState }) =>
      services.device.display.setKeepAwake(selectShouldKeepAwake(getState())),
  });
}
