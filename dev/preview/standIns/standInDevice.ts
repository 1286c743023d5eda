import type { Device } from '@glimmerlane/mobile/src/device/Device';
import { simulator, subscribeToCondition, subscribeToEvent } from '../simulator/simulator';
import { browserFileStore } from './browserFileStore';
import { browserSoundPlayer } from './browserSoundPlayer';
import { browserKeyValueStore, browserTokenStore } from './browserStorage';
import { browserCamera } from './camera/browserCamera';
import { browserImageProcessor } from './camera/browserImageProcessor';
import { localNotifier } from './localNotifier';
import { BrowserMapView } from './map/BrowserMapView';
import { simulatedLocation } from './simulatedLocation';

const { activity, conditions } = simulator;

export const standInDevice: Device = {
  camera: browserCamera,
  display: { setKeepAwake() {} },
  files: browserFileStore,
  imageProcessor: browserImageProcessor,
  keyValueStore: browserKeyValueStore,
  location: simulatedLocation,
  MapView: BrowserMapView,
  notifier: localNotifier,
  sound: browserSoundPlayer,
  tokenStore: browserTokenStore,
  foregroundService: {
    requestPermission: async () => {},
    start: async serviceNotification => activity.setState({ serviceNotification }),
    stop: async () => activity.setState({ serviceNotification: null }),
  },
  lifecycle: {
    subscribeToForeground: listener =>
      subscribeToCondition('isInPocket', isInPocket => listener(!isInPocket)),
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribeToUrls: listener => subscribeToEvent('url', listener),
    // Stands in for a user who grants the permissions in Settings and comes back.
    async openSettings() {
      conditions.setState({ isInPocket: true, isLocationAllowed: true, isCameraAllowed: true });
      setTimeout(() => conditions.setState({ isInPocket: false }), 300);
    },
  },
  network: {
    subscribe(listener) {
      listener(!conditions.getState().isAirplaneMode);
      return subscribeToCondition('isAirplaneMode', isAirplaneMode => listener(!isAirplaneMode));
    },
  },
  shareSheet: {
    async shareFile({ path, fileName }) {
      // A download bypasses the service worker, so the link needs an object URL.
      const blob = await (await fetch(browserFileStore.getUri(path))).blob();
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
    },
  },
  vibrator: {
    vibrate: kind => activity.setState(({ vibrations }) => ({ vibrations: [...vibrations, kind] })),
  },
};
