import { EMITTER_METHODS, PLATFORMS, resetPlatform } from '../support/resetPlatform';
import type { PlatformName } from '../support/resetPlatform';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const DENIED = { code: 1 };
const UNAVAILABLE = { code: 2 };
const TIMEOUT = { code: 3 };
const POSITION = { coords: { latitude: 52.28, longitude: -3.19, accuracy: 8 }, timestamp: 1000.4 };

function loadLocation(platform: PlatformName) {
  const native = {
    ...EMITTER_METHODS,
    setConfiguration: jest.fn(),
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  const reactNative = resetPlatform(platform, { RNCGeolocation: native });
  const { createNativeLocation } = jest.requireActual(
    '@glimmerlane/mobile/src/device/location/nativeLocation',
  );
  return {
    native,
    location: createNativeLocation(),
    events: reactNative.DeviceEventEmitter,
    requestMultiple: jest.spyOn(reactNative.PermissionsAndroid, 'requestMultiple'),
  };
}

function startWatching(platform: PlatformName) {
  const context = { ...loadLocation(platform), onReading: jest.fn(), onFailure: jest.fn() };
  context.location.startWatch(context.onReading, context.onFailure);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  test('creating the adapter neither prompts nor tracks', () => {
    const { native } = loadLocation(platform);

    expect(native.requestAuthorization).not.toHaveBeenCalled();
    expect(native.startObserving).not.toHaveBeenCalled();
  });

  test('the library is configured for when-in-use access and the plain provider', () => {
    expect(loadLocation(platform).native.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        authorizationLevel: 'whenInUse',
        locationProvider: 'android',
        skipPermissionRequests: platform === 'android',
      }),
    );
  });

  test('a watch requests every high-accuracy reading', () => {
    expect(startWatching(platform).native.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
    );
  });

  test('a position is reported as a reading', () => {
    const { events, onReading } = startWatching(platform);
    jest.setSystemTime(1000);

    events.emit('geolocationDidChange', POSITION);

    expect(onReading).toHaveBeenCalledWith({ lat: 52.28, lng: -3.19, accuracyM: 8, timeMs: 1000 });
  });

  test.each([
    [DENIED, 'denied'],
    [UNAVAILABLE, 'unavailable'],
    [TIMEOUT, 'unavailable'],
  ])('error %j after a reading is reported as %s', (error, expectedFailure) => {
    const { events, onFailure } = startWatching(platform);
    events.emit('geolocationDidChange', POSITION);

    events.emit('geolocationError', error);

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  test('a second watch replaces the first', () => {
    const { location, events, onReading } = startWatching(platform);
    const onLaterReading = jest.fn();

    location.startWatch(onLaterReading, jest.fn());
    events.emit('geolocationDidChange', POSITION);

    expect(onReading).not.toHaveBeenCalled();
    expect(onLaterReading).toHaveBeenCalledTimes(1);
  });

  test('stopping the watch stops the sensor synchronously', () => {
    const { location, native } = startWatching(platform);

    location.stopWatch();

    expect(native.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('on android', () => {
  test.each([
    ['precise', 'granted', true],
    ['approximate', 'denied', false],
  ])('a grant of %s location (fine: %s) resolves to %s', async (_name, fineResult, expected) => {
    const { location, requestMultiple } = loadLocation('android');
    requestMultiple.mockResolvedValue({ [FINE]: fineResult, [COARSE]: 'granted' });

    expect(await location.requestPermission()).toBe(expected);
    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('a watch started with the location switch off is reported as denied', () => {
    const { events, onFailure } = startWatching('android');

    events.emit('geolocationError', UNAVAILABLE);

    expect(onFailure).toHaveBeenCalledWith('denied');
  });

  test("satellite time is converted to the phone's clock", () => {
    const { events, onReading } = startWatching('android');
    jest.setSystemTime(300_000);

    events.emit('geolocationDidChange', { ...POSITION, timestamp: 1000 });
    events.emit('geolocationDidChange', { ...POSITION, timestamp: 2000 });

    expect(onReading.mock.calls.map(([reading]) => reading.timeMs)).toEqual([300_000, 301_000]);
  });
});

describe('on ios', () => {
  function loadWithFirstAnswer(isGranted: boolean) {
    const context = loadLocation('ios');
    // As in the native module, only the first call of a launch is answered.
    context.native.requestAuthorization.mockImplementationOnce((onGrant, onError) =>
      isGranted ? onGrant() : onError(DENIED),
    );
    return context;
  }

  test.each([true, false])('the first request resolves to the answer %s', async isGranted => {
    expect(await loadWithFirstAnswer(isGranted).location.requestPermission()).toBe(isGranted);
  });

  test.each([
    { name: 'an unchanged grant', wasGranted: true, probeError: TIMEOUT, expected: true },
    { name: 'a revoked grant', wasGranted: true, probeError: DENIED, expected: false },
    { name: 'a grant made in Settings', wasGranted: false, probeError: TIMEOUT, expected: true },
    { name: 'a grant with no signal', wasGranted: true, probeError: UNAVAILABLE, expected: true },
    { name: 'a restriction', wasGranted: false, probeError: UNAVAILABLE, expected: false },
  ])('a later request detects $name', async ({ wasGranted, probeError, expected }) => {
    const { location, native } = loadWithFirstAnswer(wasGranted);
    await location.requestPermission();
    native.getCurrentPosition.mockImplementation((_options, _onPosition, onError) =>
      onError(probeError),
    );

    expect(await location.requestPermission()).toBe(expected);
  });
});
