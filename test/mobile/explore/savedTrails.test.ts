import {
  MAX_CACHED_TRAIL_COUNT,
  selectRequestedView,
} from '@glimmerlane/mobile/src/state/explore/exploreSlice';
import { selectSavedTrails } from '@glimmerlane/mobile/src/state/explore/savedTrails';
import { trailQueries } from '@glimmerlane/mobile/src/state/queries/trailQueries';
import { createSamplePack, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import exploreRecords from '../fixtures/explore-v1.json';
import { startBackend } from '../support/backend';
import { createFakeDisk } from '../support/fakeStorage';
import { startRuntime } from '../support/startRuntime';

const WALES = [-4, 51, -2, 52];
const PORTUGAL = [-9, 40, -8, 42];

let server;
let runtime;

beforeEach(async () => {
  server = await startBackend();
  runtime = await startRuntime({ apiUrl: server.url });
});

async function listTrails(bounds) {
  await runtime.store.dispatch(
    trailQueries.endpoints.listTrails.initiate(bounds, { forceRefetch: true }),
  );
  await runtime.services.persistence.flush();
}

function getSavedIds() {
  return selectSavedTrails(runtime.store.getState()).map(trail => trail.id);
}

test('the version 1 records open', async () => {
  const disk = createFakeDisk({ records: exploreRecords });

  runtime = await startRuntime({ disk });

  expect(getSavedIds()).toEqual([SAMPLE_TRAIL_ID]);
  expect(selectRequestedView(runtime.store.getState())).toEqual({ centre: [-3, 51.5], zoom: 14.5 });
});

test('a trail stays saved when the map moves elsewhere', async () => {
  server.publishPack(createSamplePack());
  await listTrails(WALES);

  await listTrails(PORTUGAL);

  expect(getSavedIds()).toEqual([SAMPLE_TRAIL_ID]);
});

test('an unpublished trail is dropped when its area is listed again', async () => {
  const trail = server.publishPack(createSamplePack());
  await listTrails(WALES);
  trail.status = 'draft';

  await listTrails(WALES);

  expect(getSavedIds()).toEqual([]);
});

test('listing unchanged trails again writes nothing', async () => {
  server.publishPack(createSamplePack());
  await listTrails(WALES);
  const setItem = jest.spyOn(runtime.services.device.keyValueStore, 'setItem');

  await listTrails([-5, 50, 0, 53]);

  expect(setItem).not.toHaveBeenCalled();
});

test('a full cache evicts the trail seen longest ago', async () => {
  server.publishPack(createSamplePack());
  await listTrails(WALES);
  for (let index = 0; index < MAX_CACHED_TRAIL_COUNT + 5; index++) {
    const id = String(index).padStart(8, '0');
    server.publishPack(createSamplePack({ id, centre: { lng: -8.6, lat: 41.1 } }));
  }

  await listTrails(PORTUGAL);

  expect(getSavedIds()).toHaveLength(MAX_CACHED_TRAIL_COUNT);
  expect(getSavedIds()).not.toContain(SAMPLE_TRAIL_ID);
});
