import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nativeCamera } from './camera/nativeCamera';
import { nativeDisplay } from './display/nativeDisplay';
import type { Device } from './Device';
import { nativeFileStore } from './files/nativeFileStore';
import { createNativeForegroundService } from './foregroundService/nativeForegroundService';
import { nativeImageProcessor } from './imaging/nativeImageProcessor';
import { nativeLifecycle } from './lifecycle/nativeLifecycle';
import { createNativeLocation } from './location/nativeLocation';
import { NativeMapView } from './map/NativeMapView';
import { createNativeNetworkMonitor } from './network/nativeNetworkMonitor';
import { nativeShareSheet } from './share/nativeShareSheet';
import { createNativeSoundPlayer } from './sound/nativeSoundPlayer';
import { nativeTokenStore } from './token/nativeTokenStore';
import { nativeVibrator } from './vibration/nativeVibrator';

/** Changing this name would lose every saved walk. */
const STORAGE_NAME = 'glimmerlane';

export function createNativeDevice(): Device {
  return {
    camera: nativeCamera,
    display: nativeDisplay,
    files: nativeFileStore,
    foregroundService: createNativeForegroundService(),
    imageProcessor: nativeImageProcessor,
    keyValueStore: createAsyncStorage(STORAGE_NAME),
    lifecycle: nativeLifecycle,
    location: createNativeLocation(),
    MapView: NativeMapView,
    network: createNativeNetworkMonitor(),
    shareSheet: nativeShareSheet,
    sound: createNativeSoundPlayer(),
    tokenStore: nativeTokenStore,
    vibrator: nativeVibrator,
  };
}
