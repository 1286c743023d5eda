import { createFlareLayers } from '@glimmerlane/mobile/src/components/map/lightString/lightStringLayers';
import { createWalkerOverlay } from '@glimmerlane/mobile/src/components/map/overlays/walkerOverlays';
import { MAP_IMAGE_NAMES } from '@glimmerlane/mobile/src/device/map/mapImageNames';
import { NativeMapView } from '@glimmerlane/mobile/src/device/map/NativeMapView';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';

// The library's JavaScript runs. Only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapModule = { setStop: jest.fn(), onLog: () => ({ remove() {} }) };
  return {
    ...registry,
    getEnforcing: name => (name.startsWith('MLRN') ? mapModule : registry.getEnforcing(name)),
  };
});

const { setStop } = TurboModuleRegistry.getEnforcing('MLRNCameraModule');
const CAMERA_MOVE = { centre: [-3.1, 51.6], zoom: 17, durationMs: 1000, easing: 'linear' };

function listNativeViews(name: string) {
  return screen.UNSAFE_getAllByType(name);
}

function emitMapEvent(name: string, nativeEvent = null) {
  fireEvent(listNativeViews('MLRNMapView')[0], name, { nativeEvent });
}

function renderMapView(overrides = {}) {
  const props = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    overlays: [createWalkerOverlay({ lng: -3, lat: 51.5, accuracyM: 5, headingDeg: 0 })],
    initialCamera: { centre: [-3, 51.5], zoom: 15 },
    cameraMove: null,
    minZoom: 8,
    maxZoom: 19,
    isInteractive: true,
    onPress: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onCameraIdle: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.root, 'layout');
  return props;
}

beforeAll(() => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'asset', scale: 3 });
});
beforeEach(() => setStop.mockClear());

test('an overlay becomes a native source with its layers in order', () => {
  const { overlays } = renderMapView();

  expect(JSON.parse(listNativeViews('MLRNGeoJSONSource')[0].props.data)).toEqual(overlays[0].data);
  expect(listNativeViews('MLRNLayer').map(({ props }) => props)).toMatchObject(
    overlays[0].layers.map(({ id, type, filter }) => ({
      id,
      filter,
      layerType: type,
      source: 'walker',
    })),
  );
});

test("the twinkle's fade reaches the native layer as a transition", () => {
  const layers = createFlareLayers({ startIndex: 0, endIndex: 9 });

  renderMapView({ overlays: [{ ...createWalkerOverlay(null), layers }] });

  expect(listNativeViews('MLRNLayer')[0].props.reactStyle.iconOpacityTransition.styletype).toBe(
    'transition',
  );
});

test('a change of layers does not serialise the data again', () => {
  const { id, data, layers } = createWalkerOverlay(null);
  const observedData = { toJSON: jest.fn(() => data) };
  const props = renderMapView({ overlays: [{ id, data: observedData, layers }] });

  screen.rerender(
    <NativeMapView {...props} overlays={[{ id, data: observedData, layers: [...layers] }]} />,
  );

  expect(observedData.toJSON).toHaveBeenCalledTimes(1);
});

test('every map image is registered', () => {
  renderMapView();

  expect(Object.keys(listNativeViews('MLRNImages')[0].props.images)).toEqual(MAP_IMAGE_NAMES);
});

test('the camera opens at initialCamera and never tracks the location', () => {
  renderMapView();

  expect(listNativeViews('MLRNCamera')[0].props).toMatchObject({
    initialViewState: { center: [-3, 51.5], zoom: 15 },
    trackUserLocation: undefined,
  });
});

test('a camera move waits for the style to load', () => {
  renderMapView({ cameraMove: CAMERA_MOVE });
  expect(setStop).not.toHaveBeenCalled();

  emitMapEvent('didFinishLoadingStyle');

  expect(setStop.mock.calls).toEqual([
    [expect.any(Number), { center: [-3.1, 51.6], zoom: 17, duration: 1000, easing: 'linear' }],
  ]);
});

test('a camera move with no duration jumps', () => {
  renderMapView({ cameraMove: { ...CAMERA_MOVE, durationMs: 0 } });

  emitMapEvent('didFinishLoadingStyle');

  expect(setStop).toHaveBeenCalledWith(expect.any(Number), {
    center: [-3.1, 51.6],
    zoom: 17,
    duration: 0,
  });
});

test.each([
  [{ userInteraction: true, animated: false }, 1],
  [{ userInteraction: true, animated: true }, 0],
  [{ userInteraction: false, animated: false }, 0],
])('a region change with %j counts as %i gestures', (nativeEvent, expectedCount) => {
  const { onGestureStart } = renderMapView();

  emitMapEvent('regionWillChange', nativeEvent);

  expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
});

test('the resting camera is reported only once the style has loaded', () => {
  const { onCameraIdle } = renderMapView();

  emitMapEvent('regionDidChange', { center: [0, 0], zoom: 0 });
  emitMapEvent('didFinishLoadingStyle');
  emitMapEvent('regionDidChange', { center: [1, 2], zoom: 12 });

  expect(onCameraIdle.mock.calls).toEqual([[{ centre: [1, 2], zoom: 12 }]]);
});

test('a press reports its position', () => {
  const { onPress } = renderMapView();

  emitMapEvent('press', { lngLat: [1, 2], point: [10, 10] });

  expect(onPress).toHaveBeenCalledWith([1, 2]);
});
