import { toLatLng, toLngLat } from '@glimmerlane/core/geo/projection';
import { offsetPosition } from '@glimmerlane/mobile/src/components/map/camera/mercator';
import { TWINKLE_STEP_MS } from '@glimmerlane/mobile/src/components/map/lightString/lightStringLayers';
import { WalkMap } from '@glimmerlane/mobile/src/components/map/WalkMap';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSamplePack, sampleProjection } from '../../support/samplePack';
import { getMap, getOverlay, listDrawnFeatures } from '../support/mapQueries';
import { renderMap } from '../support/renderMap';
import { startRuntime } from '../support/startRuntime';

const { pack } = createSamplePack();

/** On the route's first, eastward street. */
function createFixProps(progressM: number) {
  const location = toLatLng(sampleProjection.unproject([progressM, 0]));
  return { progressM, position: { ...location, accuracyM: 8, headingDeg: 90 } };
}

async function renderWalkMap(overrides = {}) {
  const runtime = await startRuntime();
  const props = {
    pack,
    visitedStopIds: [pack.stops[0].id],
    nextStopId: pack.stops[1].id,
    legEndM: pack.stops[1].atRouteM,
    detour: null,
    isTwinkling: false,
    cameraMode: 'follow',
    padding: { top: 100, bottom: 100 },
    onCameraModeChange: jest.fn(),
    onStopPress: jest.fn(),
    ...createFixProps(101),
    ...overrides,
  };
  return {
    ...(await renderMap(runtime, <WalkMap {...props} />)),
    props,
    controls: runtime.controls,
    updateProps: changes => screen.rerenderAsync(<WalkMap {...props} {...changes} />),
  };
}

/** The ids of the sources and layers that a map view would update. */
function listChangedIds(previousOverlays) {
  return getMap().props.overlays.flatMap(({ id, data, layers }, index) => [
    ...(data === previousOverlays[index].data ? [] : [id]),
    ...layers
      .filter(layer => !previousOverlays[index].layers.includes(layer))
      .map(layer => layer.id),
  ]);
}

test('the string is gold behind the walker, bright to the next stop and dim after it', async () => {
  await renderWalkMap();

  const counts = ['walked', 'active', 'later'].map(
    section => listDrawnFeatures(`bulbs-${section}`).length,
  );

  const totalCount = counts[0] + counts[1] + counts[2];
  expect(counts.map(count => count / totalCount)).toEqual(
    [101, 179, 120].map(lengthM => expect.closeTo(lengthM / pack.lengthM, 1)),
  );
});

test('stops show their state, number and photo mark', async () => {
  await renderWalkMap();

  expect(getOverlay('stop-markers').data.features).toMatchObject([
    { properties: { image: 'stop_visited', label: '' } },
    { properties: { image: 'stop_next_photo', label: '2' } },
    { properties: { image: 'stop_upcoming', label: '3' } },
  ]);
});

test('the walker has no heading mark until there is a heading', async () => {
  await renderWalkMap({ position: { ...createFixProps(101).position, headingDeg: null } });

  expect(listDrawnFeatures('walker-dot')).toHaveLength(1);
  expect(listDrawnFeatures('walker-heading')).toEqual([]);
});

test('a fix between two bulbs updates only the walker', async () => {
  const { updateProps } = await renderWalkMap();
  const { overlays } = getMap().props;

  await updateProps(createFixProps(102));

  expect(listChangedIds(overlays)).toEqual(['walker']);
});

test('a fix further on turns bulbs gold without rebuilding them', async () => {
  const { updateProps } = await renderWalkMap();
  const { data } = getOverlay('light-string');
  const goldCount = listDrawnFeatures('bulbs-walked').length;

  await updateProps(createFixProps(190));

  expect(listDrawnFeatures('bulbs-walked').length).toBeGreaterThan(goldCount);
  expect(getOverlay('light-string').data).toBe(data);
});

test('pinching out by one zoom halves the number of bulbs', async () => {
  await renderWalkMap({ cameraMode: 'free' });
  const featureCount = getOverlay('light-string').data.features.length;

  fireEvent(getMap(), 'cameraChange', { centre: [-3, 51.5], zoom: 16 });

  expect(getOverlay('light-string').data.features.length / featureCount).toBeCloseTo(0.5, 1);
});

test.each([
  [24, [[pack.stops[1].id]]],
  [60, []],
])('a press %i points beside a stop reports %j', async (offsetPx, expectedCalls) => {
  const { props } = await renderWalkMap();

  fireEvent.press(getMap(), offsetPosition(toLngLat(pack.stops[1].location), offsetPx, 0, 17));

  expect(props.onStopPress.mock.calls).toEqual(expectedCalls);
});

describe('the camera', () => {
  function getCameraPoint() {
    return sampleProjection.project(getMap().props.cameraMove.centre).map(Math.round);
  }

  test('looks ahead of the walker', async () => {
    await renderWalkMap();

    expect(getCameraPoint()[0]).toBe(131);
  });

  test('centres between the walker and the pin of a stop that is near', async () => {
    await renderWalkMap(createFixProps(160));

    expect(getCameraPoint()).toEqual([180, 45]);
  });

  test('frames the whole trail in the overview', async () => {
    await renderWalkMap({ cameraMode: 'overview' });

    expect(getCameraPoint()).toEqual([100, 100]);
  });

  test('does not move for a fix in the overview', async () => {
    const { updateProps } = await renderWalkMap({ cameraMode: 'overview' });
    const { cameraMove } = getMap().props;

    await updateProps(createFixProps(110));

    expect(getMap().props.cameraMove).toBe(cameraMove);
  });

  test.each([
    ['no position', null],
    ['a position outside the pack', { lat: 52, lng: -3, accuracyM: 5, headingDeg: null }],
  ])('frames the leg for a walker with %s', async (_name, position) => {
    await renderWalkMap({ position, progressM: 100 });

    expect(getCameraPoint()).toEqual([150, 40]);
  });

  test('asks to be freed when the map is dragged', async () => {
    const { props } = await renderWalkMap();

    fireEvent(getMap(), 'gestureStart');

    expect(props.onCameraModeChange).toHaveBeenCalledWith('free');
  });

  test('ignores fixes while it is free', async () => {
    const { updateProps } = await renderWalkMap({ cameraMode: 'free' });

    await updateProps(createFixProps(150));

    expect(getMap().props.cameraMove).toBeNull();
  });
});

describe('twinkling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function advanceOneStep() {
    act(() => jest.advanceTimersByTime(TWINKLE_STEP_MS));
  }

  function listBrightestIndexes() {
    return getOverlay('light-string')
      .layers.filter(({ id, paint }) => id.startsWith('flares') && paint['icon-opacity'] === 1)
      .flatMap(({ id }) => listDrawnFeatures(id).map(({ index }) => index));
  }

  test('chases towards the stop', async () => {
    await renderWalkMap({ isTwinkling: true });
    const [brightIndex] = listBrightestIndexes();

    advanceOneStep();

    expect(listBrightestIndexes()).toContain(brightIndex + 1);
  });

  test('changes paint values only', async () => {
    await renderWalkMap({ isTwinkling: true });
    const { overlays } = getMap().props;
    const { layers } = getOverlay('light-string');

    advanceOneStep();

    expect(listChangedIds(overlays)).toEqual(['flares-0', 'flares-1', 'flares-2', 'flares-3']);
    expect(getOverlay('light-string').layers).toEqual(
      layers.map(layer => ({ ...layer, paint: expect.anything() })),
    );
  });

  test.each([
    ['on pause', ({ updateProps }) => updateProps({ isTwinkling: false })],
    ['in the background', ({ controls }) => act(async () => controls.setForeground(false))],
    ['under another screen', ({ coverScreen }) => act(async () => coverScreen())],
  ])('stops %s', async (_name, interrupt) => {
    await interrupt(await renderWalkMap({ isTwinkling: true }));
    const map = screen.getByTestId('map', { includeHiddenElements: true });
    const { overlays } = map.props;

    advanceOneStep();

    expect(map.props.overlays).toBe(overlays);
  });
});
