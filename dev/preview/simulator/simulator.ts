import type { PositionReading } from '@glimmerlane/core/model/position';
import type { ServiceNotification } from '@glimmerlane/mobile/src/device/foregroundService/ForegroundService';
import type { NotifierMessage } from '@glimmerlane/mobile/src/device/notifier/Notifier';
import type { VibrationKind } from '@glimmerlane/mobile/src/device/vibration/Vibrator';
import mitt from 'mitt';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { AIRPLANE_COOKIE } from './apiProxy';

/** The simulated phone's surroundings. They outlast a restart of the app. */
export interface Conditions {
  isAirplaneMode: boolean;
  isInPocket: boolean;
  isLocationAllowed: boolean;
  isCameraAllowed: boolean;
  isStorageFull: boolean;
  isLargeText: boolean;
  playbackRate: number;
}

/** What the app has asked of the stand-ins since it started. */
export interface Activity {
  isWatchingLocation: boolean;
  serviceNotification: ServiceNotification | null;
  isPlayingSound: boolean;
  /** Only clips that were read from the phone's files and decoded. */
  playedPaths: string[];
  vibrations: VibrationKind[];
}

type SimulatorEvents = {
  reading: PositionReading;
  url: string;
  notifierMessage: NotifierMessage;
};

const conditions = createStore<Conditions>()(
  persist(
    (): Conditions => ({
      isAirplaneMode: false,
      isInPocket: false,
      isLocationAllowed: true,
      isCameraAllowed: true,
      isStorageFull: false,
      isLargeText: false,
      playbackRate: 1,
    }),
    // An app always starts in the foreground.
    { name: 'simulator.conditions', partialize: state => ({ ...state, isInPocket: false }) },
  ),
);

const activity = createStore<Activity>(() => ({
  isWatchingLocation: false,
  serviceNotification: null,
  isPlayingSound: false,
  playedPaths: [],
  vibrations: [],
}));

function applyPageConditions({ isAirplaneMode, isLargeText }: Conditions): void {
  document.body.classList.toggle('large-text', isLargeText);
  document.cookie = `${AIRPLANE_COOKIE}; path=/${isAirplaneMode ? '' : '; max-age=0'}`;
}

applyPageConditions(conditions.getState());
conditions.subscribe(applyPageConditions);

/** The controls of the simulated phone. The panel and the acceptance tests both drive it. */
export const simulator = { conditions, activity, events: mitt<SimulatorEvents>() };
export type Simulator = typeof simulator;

/** Reports each change of one condition. Returns the unsubscriber. */
export function subscribeToCondition<Name extends keyof Conditions>(
  name: Name,
  listener: (value: Conditions[Name]) => void,
): () => void {
  return conditions.subscribe((current, previous) => {
    if (current[name] !== previous[name]) listener(current[name]);
  });
}

/** Returns the unsubscriber. */
export function subscribeToEvent<Name extends keyof SimulatorEvents>(
  name: Name,
  listener: (event: SimulatorEvents[Name]) => void,
): () => void {
  simulator.events.on(name, listener);
  return () => simulator.events.off(name, listener);
}

export function assertStorageAvailable(): void {
  if (conditions.getState().isStorageFull) throw new Error('ENOSPC: no space left on device');
}
