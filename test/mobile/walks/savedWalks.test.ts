import { selectIsStorageFailing } from '@glimmerlane/mobile/src/state/device/deviceSlice';
import { selectInstalledPacks } from '@glimmerlane/mobile/src/state/packs/packsSlice';
import { sessionEnded, sessionStarted } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import {
  selectIsMuted,
  selectIsPocketMode,
} from '@glimmerlane/mobile/src/state/walks/walkSettingsSlice';
import { selectWalks } from '@glimmerlane/mobile/src/state/walks/walksSlice';
import { createUuid } from '../../support/samplePack';
import { samplePath } from '../../support/samplePaths';
import walkRecords from '../fixtures/walk-v1.json';
import { createFakeDisk } from '../support/fakeStorage';
import { flushPromises } from '../support/flushPromises';
import { installPack } from '../support/installPack';
import { startRuntime } from '../support/startRuntime';
import { attachHarness, relaunchApp, startSampleWalk } from './walkHarness';

const [FIRST_STOP_ID, SECOND_STOP_ID, THIRD_STOP_ID] = [1, 2, 3].map(createUuid);
const FIXTURE_WALK = Object.values(walkRecords)[0].value;

describe('restarting', () => {
  test('a walk that was active opens paused, with its ticks, silent and untracked', async () => {
    const walk = await startSampleWalk();
    walk.walkAlong('20,0 60,0');
    await flushPromises();

    const relaunched = await relaunchApp(walk);

    expect(relaunched.getWalk()).toMatchObject({
      state: 'paused',
      visitedStopIds: [FIRST_STOP_ID],
    });
    expect(relaunched.controls).toMatchObject({ watch: null, playedPaths: [] });
  });

  test('killed on the way out of a cul-de-sac, it resumes the return leg and replays nothing', async () => {
    const packOptions = {
      routePoints: [
        [0, 0],
        [100, 0],
        [100, 90],
        [100, 0],
        [300, 0],
      ],
      stopDistancesM: [0, 190, 480],
      turns: [100, 190, 280].map(atRouteM => ({ atRouteM, direction: 'left', text: 'Turn.' })),
    };
    const walk = await startSampleWalk({ packOptions });
    walk.walkAlong('0,0 100,0 100,90 100,78');
    await flushPromises();

    const relaunched = await relaunchApp(walk);
    await relaunched.walkController.resumeWalk(walk.walkId);
    relaunched.walkAlong('100,78 100,0 130,0');

    expect(relaunched.listPlayedClips()).toEqual(['welcomeBack', 'turn-3']);
  });

  test('killed at any write, the walk opens with every earlier tick and can be finished', async () => {
    const points = samplePath('0,0 200,0 200,200', 10);

    async function walkUntilKilled(killAtWrite) {
      const installer = await startRuntime();
      const { id: trailId, packVersion } = await installPack(installer);
      const runtime = await startRuntime({ disk: installer.controls.disk, killAtWrite });
      const walk = attachHarness(
        runtime,
        await runtime.walkController.startWalk({ trailId, packVersion, guide: 'elf' }),
      );
      let savedStopIds = [];
      for (const point of points) {
        walk.emitReading(point);
        await flushPromises();
        if (walk.controls.writeGate.writeCount >= killAtWrite) break;
        savedStopIds = walk.getWalk().visitedStopIds;
      }
      return { ...walk, savedStopIds };
    }

    const { writeCount } = (await walkUntilKilled(Infinity)).controls.writeGate;
    expect(writeCount).toBeGreaterThan(5);
    expect((await relaunchApp(await walkUntilKilled(1))).walkId).toBeUndefined();
    for (let killAtWrite = 2; killAtWrite <= writeCount; killAtWrite++) {
      const killed = await walkUntilKilled(killAtWrite);
      const relaunched = await relaunchApp(killed);
      expect(relaunched.getWalk().visitedStopIds).toEqual(killed.savedStopIds);

      await relaunched.walkController.resumeWalk(killed.walkId);
      for (const point of points) relaunched.emitReading(point);
      expect(relaunched.getWalk()).toMatchObject({ state: 'finished', lettersFound: [0, 1, 2] });
    }
  });

  test('unseen Stop Arrived pages survive, in route order', async () => {
    const walk = await startSampleWalk();
    for (const stopId of [THIRD_STOP_ID, SECOND_STOP_ID, FIRST_STOP_ID]) {
      walk.walkController.tickStop(walk.walkId, stopId);
    }
    walk.walkController.acknowledgeArrival(walk.walkId, SECOND_STOP_ID);
    await flushPromises();

    expect((await relaunchApp(walk)).getWalk().unseenStopIds).toEqual([
      FIRST_STOP_ID,
      THIRD_STOP_ID,
    ]);
  });
});

describe('storage', () => {
  test('is not written on every fix', async () => {
    const walk = await startSampleWalk();
    const { writeCount } = walk.controls.writeGate;

    for (const point of samplePath('95,0 175,0')) {
      walk.emitReading(point);
      await flushPromises();
    }

    expect(walk.controls.writeGate.writeCount - writeCount).toBe(3);
  });

  test('holds only the fields of the stored format, so no coordinate', async () => {
    const walk = await startSampleWalk();
    walk.walkAlong('0,0 100,0');
    walk.walkController.pauseWalk();
    await flushPromises();

    const { value } = JSON.parse(walk.controls.disk.records.get(`walk:${walk.walkId}`));
    expect(Object.keys(value).sort()).toEqual(Object.keys(FIXTURE_WALK).sort());
  });

  test('a tick made while the disk is full is reported, and stored once there is room', async () => {
    const walk = await startSampleWalk();
    walk.controls.disk.isFull = true;
    walk.walkAlong('20,0 60,0');
    await flushPromises();
    expect(selectIsStorageFailing(walk.store.getState())).toBe(true);

    walk.controls.disk.isFull = false;
    walk.walkAlong('60,0 100,0');
    await flushPromises();

    expect((await relaunchApp(walk)).getWalk().visitedStopIds).toEqual([FIRST_STOP_ID]);
  });

  test('version 1 records open', async () => {
    const state = (
      await startRuntime({ disk: createFakeDisk({ records: walkRecords }) })
    ).store.getState();

    expect(selectWalks(state)).toEqual([FIXTURE_WALK]);
    expect([selectIsMuted(state), selectIsPocketMode(state)]).toEqual([true, false]);
  });

  test('a corrupt walk does not stop the others from opening', async () => {
    const disk = createFakeDisk({ records: walkRecords });
    disk.records.set('walk:truncated', '{"version":1,"val');
    disk.records.set('walk:invalid', '{"version":1,"value":{"id":7}}');

    expect(selectWalks((await startRuntime({ disk })).store.getState())).toEqual([FIXTURE_WALK]);
  });
});

describe('changing a walk', () => {
  test('an update carries ticks over by stop id, and letters follow the new word', async () => {
    const walk = await startSampleWalk();
    walk.walkController.tickStop(walk.walkId, SECOND_STOP_ID);
    walk.walkController.tickStop(walk.walkId, THIRD_STOP_ID);
    const stops = walk.pack.stops
      .slice(0, 2)
      .map((stop, index) => ({ ...stop, letterIndex: 1 - index }));
    await installPack(walk, { packVersion: 2, magicWord: 'HO', stops });

    await walk.walkController.updateWalkPack(walk.walkId, 2);

    expect(walk.getWalk()).toMatchObject({
      packVersion: 2,
      visitedStopIds: [SECOND_STOP_ID],
      lettersFound: [0],
    });
    expect(selectInstalledPacks(walk.store.getState())).toMatchObject([{ packVersion: 2 }]);
  });

  test('carrying over continues the left walk, with the newly chosen guide', async () => {
    const walk = await startSampleWalk();
    walk.walkAlong('20,0 60,0');
    walk.walkController.leaveWalk(walk.walkId);

    await walk.walkController.startWalk({
      ...walk.request,
      guide: 'elf',
      carryOverWalkId: walk.walkId,
    });

    expect(walk.getWalk()).toMatchObject({ state: 'active', visitedStopIds: [FIRST_STOP_ID] });
    expect(walk.controls.currentClip.path).toContain('elf/welcomeBack');
  });

  test('a paused walk can be ticked by hand', async () => {
    const walk = await startSampleWalk();
    walk.walkController.pauseWalk();

    walk.walkController.tickStop(walk.walkId, SECOND_STOP_ID);

    expect(walk.getWalk()).toMatchObject({ state: 'paused', lettersFound: [1] });
  });

  test('a finished walk has its distance and its active time', async () => {
    const walk = await startSampleWalk();

    // The last stop ticks about 28 m short of 400 m, at 2 m/s.
    walk.walkAlong('0,0 200,0 200,200');

    expect(walk.getWalk().distanceM).toBeCloseTo(365, -1.3);
    expect(walk.getWalk().activeMs / 1000).toBeCloseTo(188, -1);
  });

  test('deleting a walk frees its pack only when no other walk uses it', async () => {
    const { walkController, walkId, request, store } = await startSampleWalk();
    const secondWalkId = await walkController.startWalk(request);

    await walkController.deleteWalk(walkId);
    expect(selectInstalledPacks(store.getState())).toHaveLength(1);

    await walkController.deleteWalk(secondWalkId);
    expect(selectInstalledPacks(store.getState())).toHaveLength(0);
  });

  test('deleting the account removes its walks, and keeps one started while signed out', async () => {
    const walk = await startSampleWalk();
    walk.store.dispatch(
      sessionStarted({ token: 'token', userId: 'user-7', expiresAtMs: Infinity }),
    );
    await walk.walkController.startWalk(walk.request);

    walk.store.dispatch(sessionEnded({ userId: 'user-7', reason: 'accountDeleted' }));
    await flushPromises();

    const state = (await relaunchApp(walk)).store.getState();
    expect(selectWalks(state)).toMatchObject([{ id: walk.walkId, userId: null }]);
    expect(selectInstalledPacks(state)).toHaveLength(1);
  });
});
