import { runSystemPrompt } from '@glimmerlane/mobile/src/state/device/runSystemPrompt';
import { selectWalks } from '@glimmerlane/mobile/src/state/walks/walksSlice';
import Toast from 'react-native-toast-message';
import { createSampleGraphText } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { flushPromises } from '../support/flushPromises';
import { relaunchApp, startSampleWalk } from './walkHarness';

afterEach(() => jest.useRealTimers());

function expectTracking({ controls }, isTracking) {
  expect(controls.watch !== null).toBe(isTracking);
  expect(controls.serviceNotification !== null).toBe(isTracking);
}

async function startWalkWithFailedService() {
  const walk = await startSampleWalk();
  walk.walkController.pauseWalk();
  jest
    .spyOn(walk.services.device.foregroundService, 'start')
    .mockRejectedValueOnce(new Error('Not allowed'));
  await walk.walkController.resumeWalk(walk.walkId);
  return walk;
}

describe('location and the foreground service', () => {
  test('run during a walk, with a notice that names the trail', async () => {
    const walk = await startSampleWalk();
    expectTracking(walk, true);
    expect(walk.controls.serviceNotification.title).toBe('Walking Holly Lane Lights');
  });

  test.each([
    ['Pause', ({ walkController }) => walkController.pauseWalk()],
    ['Leave', ({ walkController, walkId }) => walkController.leaveWalk(walkId)],
    ['Delete', ({ walkController, walkId }) => void walkController.deleteWalk(walkId)],
  ])('stop at once on %s', async (_name, endWalk) => {
    const walk = await startSampleWalk();
    endWalk(walk);
    expectTracking(walk, false);
  });

  test('on Finish, location stops at once and the service after the closing words', async () => {
    const walk = await startSampleWalk();

    for (const stop of walk.pack.stops) walk.walkController.tickStop(walk.walkId, stop.id);
    expect(walk.controls).toMatchObject({ watch: null, serviceNotification: expect.anything() });

    walk.endAllClips();
    expect(walk.listPlayedClips().at(-1)).toBe('finish');
    expectTracking(walk, false);
  });

  test('on Finish, the service stops after 30 s even if a clip is still playing', async () => {
    jest.useFakeTimers();
    const walk = await startSampleWalk();
    for (const stop of walk.pack.stops) walk.walkController.tickStop(walk.walkId, stop.id);
    walk.walkController.playSample('long.mp3', 120_000);

    jest.advanceTimersByTime(30_000);

    expectTracking(walk, false);
  });

  test('a reading that arrives after Leave records nothing', async () => {
    const walk = await startSampleWalk();
    walk.emitReading([0, 0]);
    const { watch } = walk.controls;
    walk.walkController.leaveWalk(walk.walkId);
    const leftWalk = walk.getWalk();

    walk.controls.watch = watch;
    walk.emitReading([60, 0]);

    expect(walk.getWalk()).toBe(leftWalk);
    expect(walk.getGuidance().position).toBeNull();
  });

  test('do not start until the app is visible', async () => {
    const walk = await startSampleWalk();
    walk.walkController.pauseWalk();
    walk.controls.setForeground(false);

    const resumption = walk.walkController.resumeWalk(walk.walkId);
    await flushPromises();
    expectTracking(walk, false);

    walk.controls.setForeground(true);
    await resumption;
    expectTracking(walk, true);
  });

  test('do not start for a walk that was left during the permission prompt', async () => {
    const walk = await startSampleWalk();
    walk.walkController.pauseWalk();
    walk.services.device.location.requestPermission = async () => {
      walk.walkController.leaveWalk(walk.walkId);
      return true;
    };

    await walk.walkController.resumeWalk(walk.walkId);

    expectTracking(walk, false);
  });

  test('two walks started at once leave one active', async () => {
    const { walkController, request, store } = await startSampleWalk();

    await Promise.all([walkController.startWalk(request), walkController.startWalk(request)]);

    const states = selectWalks(store.getState()).map(({ state }) => state);
    expect(states.sort()).toEqual(['active', 'paused', 'paused']);
  });

  test('the guide says so when readings stop', async () => {
    jest.useFakeTimers();
    const walk = await startSampleWalk();
    walk.emitReading([0, 0]);

    jest.advanceTimersByTime(30_000);

    expect(walk.getGuidance().gpsStatus).toBe('lost');
    expect(walk.listPlayedClips()).toEqual(['greeting', 'gpsLost']);
  });
});

describe('manual mode', () => {
  test('begins when permission is refused', async () => {
    const walk = await startSampleWalk({ isLocationAllowed: false });
    expect(walk.getWalk()).toMatchObject({ state: 'active', manualMode: true });
    expectTracking(walk, false);
  });

  test('begins when permission is withdrawn during the walk', async () => {
    const walk = await startSampleWalk();
    walk.controls.watch.onFailure('denied');
    expect(walk.getWalk()).toMatchObject({ state: 'active', manualMode: true });
    expectTracking(walk, false);
  });

  test('ends on resuming with permission', async () => {
    const walk = await startSampleWalk({ isLocationAllowed: false });
    walk.controls.isLocationAllowed = true;
    await walk.walkController.resumeWalk(walk.walkId);
    expectTracking(walk, true);
  });
});

describe('pocket mode', () => {
  test('backgrounded, with every timer frozen, fixes still tick, save and speak', async () => {
    jest.useFakeTimers();
    const walk = await startSampleWalk();
    walk.controls.setForeground(false);

    walk.walkAlong('20,0 194,0');
    await flushPromises();

    expect(walk.listPlayedClips()).toContain('turn-1');
    expect((await relaunchApp(walk)).getWalk().lettersFound).toEqual([0]);
  });

  test('offline in a pocket, the guide announces a wrong turn once and leads back', async () => {
    const packOptions = { streetGraph: createSampleGraphText(SAMPLE_TOWN) };
    const walk = await startSampleWalk({ packOptions, isOnline: false });
    walk.controls.setForeground(false);

    walk.walkAlong('150,0 250,0 200,0 200,30');

    expect(walk.listPlayedClips()).toEqual([
      'greeting',
      'turn-1',
      'offRoute',
      'uTurn',
      'right',
      'backOnRoute',
    ]);
  });

  test('with a damaged street graph, a wrong turn gets direction and distance', async () => {
    const walk = await startSampleWalk({ packOptions: { streetGraph: '{"ways": [' } });
    walk.walkAlong('150,0 260,0');
    expect(walk.getGuidance().directLine.distanceM).toBeCloseTo(100, 0);
  });

  test('when off, backgrounding pauses the walk', async () => {
    const walk = await startSampleWalk();
    walk.walkController.setPocketMode(false);

    walk.controls.setForeground(false);

    expect(walk.getWalk().state).toBe('paused');
    expectTracking(walk, false);
  });

  test.each([
    { isBackInApp: true, expectedState: 'active' },
    { isBackInApp: false, expectedState: 'paused' },
  ])(
    'when off, after a prompt of the app’s own with isBackInApp $isBackInApp, the walk is $expectedState',
    async ({ isBackInApp, expectedState }) => {
      const walk = await startSampleWalk();
      walk.walkController.setPocketMode(false);

      await walk.store.dispatch(runSystemPrompt(async () => walk.controls.setForeground(false)));
      walk.emitReading([0, 0]);
      if (isBackInApp) walk.controls.setForeground(true);
      walk.emitReading([1, 0]);

      expect(walk.getWalk().state).toBe(expectedState);
    },
  );

  test('if the foreground service cannot start, the family is told and backgrounding pauses', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    const walk = await startWalkWithFailedService();

    walk.controls.setForeground(false);

    expect(showToast.mock.lastCall[0].text1).toContain('Pocket mode couldn’t start');
    expect(walk.getWalk().state).toBe('paused');
  });

  test('works again once the foreground service starts', async () => {
    const walk = await startWalkWithFailedService();
    walk.walkController.pauseWalk();
    await walk.walkController.resumeWalk(walk.walkId);

    walk.controls.setForeground(false);

    expect(walk.getWalk().state).toBe('active');
  });
});
