import Geolocation from '@react-native-community/geolocation';
import type { GeolocationError } from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

export const ERROR_CODES = { denied: 1, unavailable: 2 } as const;

const PROBE_TIMEOUT_MS = 200;

/** Android 12 ignores a request for fine location that does not include coarse location. */
export async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

function requestAuthorization(): Promise<boolean> {
  return new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    ),
  );
}

/** A denial is reported at once, so a timeout means that there is none. */
function probePosition(): Promise<GeolocationError | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(() => resolve(null), resolve, { timeout: PROBE_TIMEOUT_MS }),
  );
}

/** `requestAuthorization` settles only once per launch on iOS, so later requests probe instead. */
export function createIosPermissionRequester(): () => Promise<boolean> {
  let firstRequest: Promise<boolean> | undefined;
  return async () => {
    if (firstRequest === undefined) {
      firstRequest = requestAuthorization();
      return firstRequest;
    }
    const wasGranted = await firstRequest;
    const error = await probePosition();
    // `unavailable` means either a parental restriction or no signal.
    if (error?.code === ERROR_CODES.unavailable) return wasGranted;
    return error?.code !== ERROR_CODES.denied;
  };
}
