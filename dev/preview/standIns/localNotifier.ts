import type { Notifier } from '@glimmerlane/mobile/src/device/notifier/Notifier';
import { subscribeToEvent } from '../simulator/simulator';

let isRegistered = false;

/** Delivers the simulator's messages once the app has registered. */
export const localNotifier: Notifier = {
  async register() {
    isRegistered = true;
  },
  onMessage: listener =>
    subscribeToEvent('notifierMessage', message => {
      if (isRegistered) listener(message);
    }),
};
