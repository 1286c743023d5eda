import claimRecords from '../fixtures/claim-v1.json';
import favouriteRecords from '../fixtures/favourite-v1.json';
import manifest from '../fixtures/manifest-v1.json';
import packRecords from '../fixtures/pack-v1.json';
import { createFakeDisk } from '../support/fakeStorage';
import { startRuntime } from '../support/startRuntime';

// The fixtures are what released versions stored. Add new ones; never edit these.

async function restoreState(disk) {
  return (await startRuntime({ disk, isOnline: false })).store.getState();
}

function listValues(records) {
  return Object.values(records).map(record => record.value);
}

test('version 1 favourites open whole', async () => {
  const { favourites } = await restoreState(createFakeDisk({ records: favouriteRecords }));

  expect(Object.values(favourites)).toMatchObject(listValues(favouriteRecords));
});

test('version 1 claims open whole', async () => {
  const { claims } = await restoreState(createFakeDisk({ records: claimRecords }));

  expect(Object.values(claims)).toMatchObject(listValues(claimRecords));
});

test('a version 1 pack opens whole', async () => {
  const disk = createFakeDisk({ records: packRecords });
  disk.files.set('packs/H011Y234/1/manifest.json', Buffer.from(JSON.stringify(manifest)));

  const { packs } = await restoreState(disk);

  expect(Object.values(packs.manifests)).toMatchObject([manifest]);
});
