import mitt from 'mitt';
import { createFakeCamera, createFakeImageProcessor } from './fakeCamera';
import { FakeMapView } from './FakeMapView';
import {
  createFakeDisk,
  createFakeFileStore,
  createFakeKeyValueStore,
  createWriteGate,
} from './fakeStorage';

/** An in-memory `Device`, with `controls` that drive it and record what the app asked of it. */
export function createFakeDevice({
  disk = createFakeDisk(),
  documentsDirectory = '/documents',
  killAtWrite = Infinity,
  isOnline = true,
  isLocationAllowed = true,
  isCameraAllowed = true,
  initialUrl = null,
} = {}) {
  const events = mitt();
  const writeGate = createWriteGate(disk, killAtWrite);
  const controls = {
    disk,
    writeGate,
    isOnline,
    isLocationAllowed,
    isCameraAllowed,
    /** `{onReading, onFailure}` while location is watched. */
    watch: null,
    serviceNotification: null,
    /** `{path, onEnd}` while a clip plays. */
    currentClip: null,
    playedPaths: [],
    vibrations: [],
    sharedFiles: [],
    emitReading: reading => controls.watch?.onReading(reading),
    endClip() {
      const clip = controls.currentClip;
      controls.currentClip = null;
      clip?.onEnd();
    },
    setOnline(value) {
      controls.isOnline = value;
      events.emit('online', value);
    },
    setForeground: isForeground => events.emit('foreground', isForeground),
    openUrl: url => events.emit('url', url),
    sendNotifierMessage: message => events.emit('message', message),
  };

  function subscribeToEvent(name, listener) {
    events.on(name, listener);
    return () => events.off(name, listener);
  }

  const device = {
    camera: createFakeCamera(controls),
    imageProcessor: createFakeImageProcessor(controls),
    MapView: FakeMapView,
    display: { setKeepAwake: jest.fn() },
    files: createFakeFileStore(disk, writeGate, documentsDirectory),
    keyValueStore: createFakeKeyValueStore(disk, writeGate),
    tokenStore: {
      loadToken: async () => disk.token,
      saveToken: async token => void (disk.token = token),
      clearToken: async () => void (disk.token = null),
    },
    foregroundService: {
      requestPermission: async () => {},
      start: async notification => void (controls.serviceNotification = notification),
      stop: async () => void (controls.serviceNotification = null),
    },
    lifecycle: {
      subscribeToForeground: listener => subscribeToEvent('foreground', listener),
      getInitialUrl: async () => initialUrl,
      subscribeToUrls: listener => subscribeToEvent('url', listener),
      openSettings: jest.fn(async () => {}),
    },
    location: {
      requestPermission: async () => controls.isLocationAllowed,
      startWatch: (onReading, onFailure) => void (controls.watch = { onReading, onFailure }),
      stopWatch: () => void (controls.watch = null),
    },
    network: {
      subscribe(listener) {
        listener(controls.isOnline);
        return subscribeToEvent('online', listener);
      },
    },
    notifier: {
      register: async () => {},
      onMessage: listener => subscribeToEvent('message', listener),
    },
    shareSheet: { shareFile: async file => void controls.sharedFiles.push(file) },
    sound: {
      play(path, onEnd) {
        controls.currentClip = { path, onEnd };
        controls.playedPaths.push(path);
      },
      stop: () => void (controls.currentClip = null),
    },
    vibrator: { vibrate: kind => void controls.vibrations.push(kind) },
  };

  return { device, controls };
}
