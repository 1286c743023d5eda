import pLimit from 'p-limit';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { colors } from '../../theme/theme';
import type { ForegroundService, ServiceNotification } from './ForegroundService';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const SERVICE_START_TIMEOUT_MS = 10_000;

/** Resolves when the task starts: stopping the service any earlier would crash the app. */
function startService({ title, text }: ServiceNotification): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    // The library reports nothing when Android refuses to start the service.
    timer = setTimeout(
      () => reject(new Error(`The service did not start within ${SERVICE_START_TIMEOUT_MS} ms`)),
      SERVICE_START_TIMEOUT_MS,
    );

    function runTask(): Promise<void> {
      resolve();
      // The library stops the service when this promise resolves, so it stays pending.
      return new Promise(() => {});
    }

    BackgroundService.start(runTask, {
      taskName: 'Walk',
      taskTitle: title,
      taskDesc: text,
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: colors.gold,
      foregroundServiceType: ['location'],
    }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

function createAndroidService(apiLevel: number): ForegroundService {
  const runSerially = pLimit(1);
  return {
    async requestPermission() {
      if (apiLevel < NOTIFICATION_PERMISSION_API_LEVEL) return;
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    },
    start: notification => runSerially(() => startService(notification)),
    stop: () => runSerially(() => BackgroundService.stop()),
  };
}

/** iOS needs no service: the background modes in Info.plist keep a tracking app running. */
const iosService: ForegroundService = {
  requestPermission: async () => {},
  start: async () => {},
  stop: async () => {},
};

export function createNativeForegroundService(): ForegroundService {
  return Platform.OS === 'android' ? createAndroidService(Platform.Version) : iosService;
}
