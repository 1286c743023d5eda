import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import { downloadPack } from '@glimmerlane/mobile/src/state/packs/downloadPack';
import {
  selectInstalledPacks,
  selectPackDownload,
} from '@glimmerlane/mobile/src/state/packs/packsSlice';
import { getPackReference, listRequiredFiles } from '@glimmerlane/mobile/src/storage/packFiles';
import { getPackFilePath } from '@glimmerlane/mobile/src/storage/packPaths';
import { hash } from 'node:crypto';
import { SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { flushPromises } from '../support/flushPromises';
import { startRuntime } from '../support/startRuntime';
import { startPackServer } from './packServer';

const TURN_PATH = 'audio/santa/turn-1.mp3';
const SECOND_VERSION = {
  packVersion: 2,
  turns: [{ atRouteM: 200, direction: 'left', text: 'Go left.' }],
};

const FAULTS = {
  'half a body': (response, content) => response.end(content.subarray(0, content.length / 2)),
  'a Wi-Fi login page': response => response.end('<html>Sign in to Wi-Fi</html>'),
  'status 503': response => response.writeHead(503).end(),
  'a dropped connection': response => response.destroy(),
};

async function setUpDownload() {
  const server = await startPackServer();
  return { server, runtime: await startRuntime({ apiUrl: server.apiUrl }) };
}

function runDownload({ store }, guide = 'santa') {
  return store.dispatch(downloadPack(SAMPLE_TRAIL_ID, guide));
}

function getDownload({ store }) {
  return selectPackDownload(store.getState(), SAMPLE_TRAIL_ID);
}

function listInstalledVersions({ store }) {
  return selectInstalledPacks(store.getState()).map(pack => pack.packVersion);
}

function listDamagedPaths(disk, pack) {
  return listRequiredFiles(pack, 'santa')
    .filter(file => {
      const content = disk.files.get(getPackFilePath(getPackReference(pack), file.path));
      return !content || hash('sha256', content) !== file.sha256;
    })
    .map(file => file.path);
}

afterEach(() => jest.useRealTimers());

test("only the chosen guide's audio is downloaded", async () => {
  const { server, runtime } = await setUpDownload();

  await runDownload(runtime, 'elf');

  expect(server.requestedPaths).toContain('audio/elf/turn-1.mp3');
  expect(server.requestedPaths.filter(path => path.includes('santa'))).toEqual([]);
});

test('a download that stalls at 40% fails within 15 s', async () => {
  const { server, runtime } = await setUpDownload();
  server.faults.set(TURN_PATH, (response, content) =>
    response.write(content.subarray(0, content.length * 0.4)),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });

  const download = runDownload(runtime);
  while (listDamagedPaths(runtime.controls.disk, server.getPack()).length > 1)
    await flushPromises();
  jest.advanceTimersByTime(15_000);
  await download;

  expect(getDownload(runtime)).toEqual({ status: 'failed', reason: 'connection' });
});

test('a retry does not fetch finished files again', async () => {
  const { server, runtime } = await setUpDownload();
  const requiredFiles = listRequiredFiles(server.getPack(), 'santa');
  server.faults.set(requiredFiles.at(-8).path, FAULTS['a dropped connection']);
  await runDownload(runtime);
  const missingPaths = listDamagedPaths(runtime.controls.disk, server.getPack());
  server.faults.clear();
  server.requestedPaths.length = 0;

  await runDownload(runtime);

  expect(missingPaths.length).toBeLessThan(requiredFiles.length);
  expect(new Set(server.requestedPaths)).toEqual(new Set(missingPaths));
  expect(listInstalledVersions(runtime)).toEqual([1]);
});

test.each(Object.keys(FAULTS))(
  'after %s, the update is not ready and the older pack is intact',
  async fault => {
    const { server, runtime } = await setUpDownload();
    const firstPack = await runDownload(runtime);
    server.publishVersion(SECOND_VERSION);
    server.faults.set(TURN_PATH, FAULTS[fault]);

    expect(await runDownload(runtime)).toBeNull();

    expect(listInstalledVersions(runtime)).toEqual([1]);
    expect(listDamagedPaths(runtime.controls.disk, firstPack)).toEqual([]);
  },
);

test('an update fetches only the files that changed', async () => {
  const { server, runtime } = await setUpDownload();
  await runDownload(runtime);
  server.publishVersion(SECOND_VERSION);
  server.requestedPaths.length = 0;

  const secondPack = await runDownload(runtime);

  expect(server.requestedPaths).toEqual([TURN_PATH]);
  expect(listDamagedPaths(runtime.controls.disk, secondPack)).toEqual([]);
});

test('an update removes the older version when no walk uses it', async () => {
  const { server, runtime } = await setUpDownload();
  await runDownload(runtime);
  server.publishVersion(SECOND_VERSION);

  await runDownload(runtime);

  expect(await runtime.services.device.files.listDirectory(`packs/${SAMPLE_TRAIL_ID}`)).toEqual([
    '2',
  ]);
});

test('an update keeps the version that a walk uses', async () => {
  const { server, runtime } = await setUpDownload();
  await runDownload(runtime);
  await runtime.walkController.startWalk({
    trailId: SAMPLE_TRAIL_ID,
    packVersion: 1,
    guide: 'santa',
  });
  server.publishVersion(SECOND_VERSION);

  await runDownload(runtime);

  expect(listInstalledVersions(runtime)).toEqual([2, 1]);
});

test('a full disk is reported as such', async () => {
  const { runtime } = await setUpDownload();
  runtime.controls.disk.isFull = true;

  await runDownload(runtime);

  expect(getDownload(runtime)).toEqual({ status: 'failed', reason: 'storageFull' });
});

test('a pack opens after the documents directory moves', async () => {
  const { runtime } = await setUpDownload();
  await runDownload(runtime);
  await runtime.services.persistence.flush();

  const moved = await startRuntime({ disk: runtime.controls.disk, documentsDirectory: '/moved' });

  const [pack] = selectInstalledPacks(moved.store.getState());
  const chimePath = getPackFilePath(getPackReference(pack), PACK_PATHS.chime);
  expect(await moved.services.device.files.readText(chimePath)).toBe('chime');
  expect([...moved.controls.disk.records.values()].join()).not.toContain('/documents');
});

test('a pack with a corrupt manifest is repaired without fetching its files again', async () => {
  const { server, runtime } = await setUpDownload();
  await runDownload(runtime);
  await runtime.services.persistence.flush();
  const { disk } = runtime.controls;
  disk.files.set(`packs/${SAMPLE_TRAIL_ID}/1/manifest.json`, Buffer.from('{"id":'));
  server.requestedPaths.length = 0;

  const restarted = await startRuntime({ apiUrl: server.apiUrl, disk });
  expect(listInstalledVersions(restarted)).toEqual([]);
  await runDownload(restarted);

  expect(listInstalledVersions(restarted)).toEqual([1]);
  expect(server.requestedPaths).toEqual([]);
});

test('a kill at any write of a download leaves no damaged pack, and a retry completes it', async () => {
  const { server, runtime } = await setUpDownload();
  server.publishVersion({ files: server.getPack().files.slice(0, 5) });
  await runDownload(runtime);
  await runtime.services.persistence.flush();
  const { writeCount } = runtime.controls.writeGate;

  for (let killAtWrite = 1; killAtWrite <= writeCount; killAtWrite++) {
    const killed = await startRuntime({ apiUrl: server.apiUrl, killAtWrite });
    void runDownload(killed);
    await killed.controls.writeGate.killed;

    const { disk } = killed.controls;
    const restarted = await startRuntime({ apiUrl: server.apiUrl, disk });
    expect(listInstalledVersions(restarted)).toEqual([]);
    expect(listDamagedPaths(disk, await runDownload(restarted))).toEqual([]);
  }
});
