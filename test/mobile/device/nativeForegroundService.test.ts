import { existsSync } from 'node:fs';
import { EMITTER_METHODS, resetPlatform } from '../support/resetPlatform';
import type { PlatformName } from '../support/resetPlatform';

const NOTIFICATION = { title: 'Walking Holly Lane', text: 'Santa is leading the way' };

function loadService(platform: PlatformName, apiLevel = 36) {
  const native = { ...EMITTER_METHODS, start: jest.fn(), stop: jest.fn() };
  const reactNative = resetPlatform(platform, { RNBackgroundActions: native });
  jest.spyOn(reactNative.Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const { createNativeForegroundService } = jest.requireActual(
    '@glimmerlane/mobile/src/device/foregroundService/nativeForegroundService',
  );
  return {
    native,
    service: createNativeForegroundService(),
    requestPermission: jest
      .spyOn(reactNative.PermissionsAndroid, 'request')
      .mockResolvedValue('denied'),
    /** Does what Android does once the service is in the foreground. */
    async startHeadlessTask() {
      await jest.advanceTimersByTimeAsync(0);
      reactNative.AppRegistry.startHeadlessTask(1, native.start.mock.lastCall[0].taskName, {});
    },
  };
}

async function startAndroidService() {
  const context = loadService('android');
  await Promise.all([context.service.start(NOTIFICATION), context.startHeadlessTask()]);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on android', () => {
  test('the service has the location type and the given notification', async () => {
    const { native } = await startAndroidService();

    expect(native.start.mock.lastCall[0]).toMatchObject({
      foregroundServiceType: ['location'],
      taskTitle: NOTIFICATION.title,
      taskDesc: NOTIFICATION.text,
    });
  });

  test('the notification icon is a resource of the Android project', async () => {
    const { native } = await startAndroidService();

    const { type, name } = native.start.mock.lastCall[0].taskIcon;

    expect(existsSync(`mobile/android/app/src/main/res/${type}-xhdpi/${name}.png`)).toBe(true);
  });

  test('the service keeps running until it is stopped', async () => {
    const { native } = await startAndroidService();

    await jest.runAllTimersAsync();

    expect(native.stop).not.toHaveBeenCalled();
  });

  test('a stop during the start waits until the task has started', async () => {
    const { service, native, startHeadlessTask } = loadService('android');

    const calls = Promise.all([service.start(NOTIFICATION), service.stop()]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(native.stop).not.toHaveBeenCalled();

    await Promise.all([startHeadlessTask(), calls]);
    expect(native.stop).toHaveBeenCalledTimes(1);
  });

  test('the start rejects if the task never starts', async () => {
    const { service } = loadService('android');

    await Promise.all([
      expect(service.start(NOTIFICATION)).rejects.toThrow('did not start'),
      jest.advanceTimersByTimeAsync(60_000),
    ]);
  });

  test('a failed start does not block the next stop', async () => {
    const { service, native } = loadService('android');
    native.start.mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));

    await expect(service.start(NOTIFICATION)).rejects.toThrow('NotAllowed');
    await service.stop();

    expect(native.stop).toHaveBeenCalledTimes(1);
  });

  test.each([
    [32, []],
    [33, [['android.permission.POST_NOTIFICATIONS']]],
  ])('API level %i requests the permissions %j', async (apiLevel, expectedCalls) => {
    const { service, requestPermission } = loadService('android', apiLevel);

    await service.requestPermission();

    expect(requestPermission.mock.calls).toEqual(expectedCalls);
  });
});

test('on ios no background task is started', async () => {
  const { service, native } = loadService('ios');

  await service.start(NOTIFICATION);

  expect(native.start).not.toHaveBeenCalled();
});
