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

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default is 100 m.
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
};

function toReading(
  { coords, timestamp }: GeolocationResponse,
  clockOffsetMs: number,
): PositionReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timeMs: Math.round(timestamp + clockOffsetMs),
  };
}

export function createNativeLocation(): LocationSource {
  const isAndroid = Platform.OS === 'android';
  let watchId: number | null = null;

  Geolocation.setRNConfiguration({
    // Android's built-in request accepts approximate location. The iOS one stays on, so that it
    // prompts again after an "Allow Once" grant has lapsed.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    // The `playServices` provider starts asynchronously and can outlive `clearWatch`.
    locationProvider: 'android',
  });

  function stopWatch(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
  }

  const startWatch: LocationSource['startWatch'] = (onReading, onFailure) => {
    // Null until the first reading.
    let clockOffsetMs: number | null = null;

    function handlePosition(position: GeolocationResponse): void {
      // Android stamps satellite time, so on a phone whose clock is fast every fix would look stale.
      clockOffsetMs ??= isAndroid ? Date.now() - position.timestamp : 0;
      onReading(toReading(position, clockOffsetMs));
    }

    function handleError({ code }: GeolocationError): void {
      // A watch that starts while Android's location switch is off never receives a reading.
      const isSwitchedOff = isAndroid && code === ERROR_CODES.unavailable && clockOffsetMs === null;
      onFailure(code === ERROR_CODES.denied || isSwitchedOff ? 'denied' : 'unavailable');
    }

    stopWatch();
    watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  };

  return {
    requestPermission: isAndroid ? requestAndroidPermission : createIosPermissionRequester(),
    startWatch,
    stopWatch,
  };
}
