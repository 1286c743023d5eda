import type { PositionReading } from '@glimmerlane/core/model/position';
import Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  createIosPermissionRequester,
  ERROR_CODES,
  requestAndroidPermission,
} from './locationPermission';
import type { LocationSource } from './LocationSource';

const RESTART_DELAY_MS = 5000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default is 100 m.
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
};

function toReading({ coords, timestamp }: GeolocationResponse): PositionReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timeMs: Math.round(timestamp),
  };
}

export function createNativeLocation(): LocationSource {
  const isAndroid = Platform.OS === 'android';
  let watchId: number | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | null = null;

  Geolocation.setRNConfiguration({
    // Android's built-in request accepts approximate location. The iOS one stays on, so that it
    // prompts again after an "Allow Once" grant has lapsed.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    // The `playServices` provider starts asynchronously and can outlive `clearWatch`.
    locationProvider: 'android',
  });

  function stopWatch(): void {
    if (restartTimer !== null) clearTimeout(restartTimer);
    if (watchId !== null) Geolocation.clearWatch(watchId);
    restartTimer = null;
    watchId = null;
  }

  const startWatch: LocationSource['startWatch'] = (onReading, onFailure) => {
    function handleError({ code }: GeolocationError): void {
      // A watch that starts while Android's location switch is off never receives a reading.
      if (isAndroid && code === ERROR_CODES.unavailable) {
        restartTimer ??= setTimeout(() => startWatch(onReading, onFailure), RESTART_DELAY_MS);
      }
      onFailure(code === ERROR_CODES.denied ? 'denied' : 'unavailable');
    }

    stopWatch();
    watchId = Geolocation.watchPosition(
      position => onReading(toReading(position)),
      handleError,
      WATCH_OPTIONS,
    );
  };

  return {
    requestPermission: isAndroid ? requestAndroidPermission : createIosPermissionRequester(),
    startWatch,
    stopWatch,
  };
}
