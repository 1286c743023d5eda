import type { LocationSource } from '@glimmerlane/mobile/src/device/location/LocationSource';
import { simulator, subscribeToCondition, subscribeToEvent } from '../simulator/simulator';

let unsubscribers: (() => void)[] = [];

function stopWatch(): void {
  unsubscribers.forEach(unsubscribe => unsubscribe());
  unsubscribers = [];
  simulator.activity.setState({ isWatchingLocation: false });
}

export const simulatedLocation: LocationSource = {
  requestPermission: async () => simulator.conditions.getState().isLocationAllowed,
  startWatch(onReading, onFailure) {
    stopWatch();
    unsubscribers = [
      subscribeToEvent('reading', onReading),
      subscribeToCondition('isLocationAllowed', isAllowed => {
        if (!isAllowed) onFailure('denied');
      }),
    ];
    simulator.activity.setState({ isWatchingLocation: true });
  },
  stopWatch,
};
