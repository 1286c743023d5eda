import type { Camera } from './camera/Camera';
import type { Display } from './display/Display';
import type { FileStore } from './files/FileStore';
import type { ForegroundService } from './foregroundService/ForegroundService';
import type { ImageProcessor } from './imaging/ImageProcessor';
import type { KeyValueStore } from './keyValue/KeyValueStore';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { LocationSource } from './location/LocationSource';
import type { MapView } from './map/MapView';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { Notifier } from './notifier/Notifier';
import type { ShareSheet } from './share/ShareSheet';
import type { SoundPlayer } from './sound/SoundPlayer';
import type { TokenStore } from './token/TokenStore';
import type { Vibrator } from './vibration/Vibrator';

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface Device {
  camera: Camera;
  display: Display;
  files: FileStore;
  foregroundService: ForegroundService;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  location: LocationSource;
  MapView: MapView;
  network: NetworkMonitor;
  /** Absent in a build without a push provider. */
  notifier?: Notifier;
  shareSheet: ShareSheet;
  sound: SoundPlayer;
  tokenStore: TokenStore;
  vibrator: Vibrator;
}
