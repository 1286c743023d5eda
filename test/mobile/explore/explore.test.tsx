import { toLngLat } from '@glimmerlane/core/geo/projection';
import { REQUEST_TIMEOUT_MS } from '@glimmerlane/mobile/src/api/httpClient';
import { trailQueries } from '@glimmerlane/mobile/src/state/queries/trailQueries';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSamplePack } from '../../support/samplePack';
import { startSampleBackend } from '../support/backend';
import { installPack } from '../support/installPack';
import { getMap, listDrawnFeatures } from '../support/mapQueries';
import { renderApp, renderRuntime } from '../support/renderApp';
import { restartRuntime, startRuntime } from '../support/startRuntime';

const sample = createSamplePack();
const { pack } = sample;

let server;

beforeEach(async () => {
  ({ server } = await startSampleBackend(sample));
});

function findTrailRow() {
  return screen.findByLabelText(/^Holly Lane Lights/);
}

async function openExplore() {
  const runtime = await renderApp({ apiUrl: server.url });
  await findTrailRow();
  return runtime;
}

async function restartApp(runtime) {
  await screen.unmountAsync();
  return renderRuntime(await restartRuntime(runtime));
}

function dragMapTo(camera) {
  fireEvent(getMap(), 'gestureStart');
  fireEvent(getMap(), 'cameraIdle', camera);
}

function searchFor(text: string) {
  fireEvent.press(screen.getByText('Search trails and places'));
  fireEvent.changeText(screen.getByLabelText('Search trails and places'), text);
}

test('a newcomer sees the published trails as rows and pins', async () => {
  await openExplore();

  expect(await findTrailRow()).toHaveAccessibleName(
    'Holly Lane Lights, 3 stops, 0.4 km, Story, Magic word',
  );
  expect(listDrawnFeatures('trail-pins')).toMatchObject([{ label: pack.name }]);
});

test('Explore uses no location', async () => {
  const runtime = await startRuntime({ apiUrl: server.url });
  const requestPermission = jest.spyOn(runtime.services.device.location, 'requestPermission');

  await renderRuntime(runtime);
  await findTrailRow();

  expect(requestPermission).not.toHaveBeenCalled();
  expect(runtime.controls.watch).toBeNull();
});

test('a press on a pin opens its trail', async () => {
  await openExplore();

  fireEvent.press(getMap(), toLngLat(pack.centre));

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});

test('a press on a cluster splits it into pins', async () => {
  const centre = { ...pack.centre, lng: pack.centre.lng + 0.0004 };
  server.publishPack(createSamplePack({ id: 'NEXTD00R', name: 'Next Door', centre }));
  await openExplore();
  expect(listDrawnFeatures('trail-clusters')).toMatchObject([{ label: '2' }]);

  fireEvent.press(getMap(), toLngLat(pack.centre));

  await waitFor(() => expect(listDrawnFeatures('trail-pins')).toHaveLength(2));
});

test('an empty area offers the way back to the trails', async () => {
  await openExplore();
  dragMapTo({ centre: [20, 10], zoom: 12 });
  await screen.findByText('No trails here yet');

  fireEvent.press(screen.getByText('Show all trails'));

  expect(await findTrailRow()).toBeOnTheScreen();
});

test('a trail is listed while its route is in view but its pin is not', async () => {
  await openExplore();
  dragMapTo({ centre: [20, 10], zoom: 12 });
  await screen.findByText('No trails here yet');

  dragMapTo({ centre: pack.routeOutline[0], zoom: 19 });

  expect(await findTrailRow()).toBeOnTheScreen();
});

test('a trail published elsewhere does not move a map that the user has moved', async () => {
  const { store } = await openExplore();
  dragMapTo({ centre: toLngLat(pack.centre), zoom: 15 });
  server.publishPack(createSamplePack({ id: 'FARAWAY2', centre: { lng: 2, lat: 48 } }));

  await act(() =>
    store.dispatch(trailQueries.endpoints.getCoverage.initiate(undefined, { forceRefetch: true })),
  );

  expect(getMap().props.cameraMove).toBeNull();
});

test('Explore opens where it was left', async () => {
  const runtime = await openExplore();
  dragMapTo({ centre: [20, 10], zoom: 12 });

  await restartApp(runtime);
  await screen.findByText('No trails here yet');

  expect(getMap().props.initialCamera).toEqual({
    centre: [expect.closeTo(20, 6), expect.closeTo(10, 6)],
    zoom: 12,
  });
});

describe('saved trails', () => {
  test('are shown after a restart when the server cannot be reached', async () => {
    const runtime = await openExplore();
    server.addFault({ fail: 'request' });

    await restartApp(runtime);

    expect(await screen.findByText('Showing saved trails')).toBeOnTheScreen();
    expect(await findTrailRow()).toBeOnTheScreen();
  });

  test('are shown at once on a slow network, and named as saved after the timeout', async () => {
    const runtime = await openExplore();
    server.addFault({ delayUntil: new Promise(() => {}) });

    await restartApp(runtime);

    expect(screen.getByText(pack.name)).toBeOnTheScreen();
    expect(
      await screen.findByText(
        'Showing saved trails',
        {},
        { timeout: 2 * REQUEST_TIMEOUT_MS, interval: 1000 },
      ),
    ).toBeOnTheScreen();
  });

  test('include a downloaded trail, on the map from its pack', async () => {
    const runtime = await startRuntime({ isOnline: false });
    await installPack(runtime);

    await renderRuntime(runtime);

    expect(await findTrailRow()).toHaveAccessibleName(/Downloaded$/);
    expect(getMap().props.mapStyle.glyphs).toMatch(/^file:/);
  });

  test('give way to current ones when the signal returns', async () => {
    const removeFault = server.addFault({ fail: 'request' });
    const { controls } = await renderApp({ apiUrl: server.url });
    await screen.findByText('No signal');
    act(() => controls.setOnline(false));

    removeFault();
    act(() => controls.setOnline(true));

    expect(await findTrailRow()).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Showing saved trails')).not.toBeOnTheScreen());
  });
});

describe('search', () => {
  test('opens a trail found by name', async () => {
    await openExplore();
    searchFor('holly');

    fireEvent.press(await findTrailRow());

    expect(await screen.findByText(pack.description)).toBeOnTheScreen();
  });

  test('moves the map to a chosen place', async () => {
    const { services } = await openExplore();
    const place = {
      name: 'Frostley',
      kind: 'settlement',
      locality: null,
      centre: { lng: 2, lat: 48 },
    };
    jest.spyOn(services.api, 'searchByName').mockResolvedValue({ trails: [], places: [place] });
    searchFor('frost');

    fireEvent.press(await screen.findByText('Frostley'));
    await screen.findByText('No trails here yet');

    expect(getMap().props.cameraMove.centre).toEqual([expect.closeTo(2, 1), expect.closeTo(48, 1)]);
  });

  test('falls back to saved trails, ignoring accents', async () => {
    await openExplore();
    server.addFault({ fail: 'request' });

    searchFor('HÓLLY');

    expect(await findTrailRow()).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openExplore();

    searchFor('mistletoe');

    expect(await screen.findByText('Nothing by that name')).toBeOnTheScreen();
  });
});
