import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FakeMapView } from '../support/FakeMapView';
import { renderRuntime } from '../support/renderApp';
import { pressButton, renderActiveWalk } from '../support/walkSteps';

afterEach(() => jest.restoreAllMocks());

test('with pocket mode switched off, backgrounding pauses the walk', async () => {
  const { controls, getWalk } = await renderActiveWalk();
  await fireEventAsync.press(await screen.findByRole('switch', { name: /Pocket mode/ }));

  await act(async () => controls.setForeground(false));

  expect(getWalk().state).toBe('paused');
});

test('opening a trail link during a walk stops tracking', async () => {
  const { controls, getWalk } = await renderActiveWalk();

  await act(async () => controls.openUrl('trail:ABCD2345'));

  expect(getWalk().state).toBe('paused');
  expect(controls.watch).toBeNull();
});

test('a render error leaves the walk tracked, and Retry returns to it', async () => {
  const runtime = await renderActiveWalk();
  await screen.unmountAsync();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  runtime.services.device.MapView = () => {
    throw new Error('MapView failed to render');
  };
  await renderRuntime(runtime);
  await screen.findByText(/Your walk is safe/);
  expect(runtime.controls.watch).not.toBeNull();

  runtime.services.device.MapView = FakeMapView;
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Say again' })).toBeOnTheScreen();
});

test('a tick that cannot be saved is reported, and Retry saves it', async () => {
  const { controls, tickStops, walkId } = await renderActiveWalk();
  controls.disk.isFull = true;
  await tickStops(1);
  await screen.findByText('Not saved');

  controls.disk.isFull = false;
  await pressButton('Retry');

  expect(JSON.parse(controls.disk.records.get(`walk:${walkId}`)).value.visitedStopIds).toHaveLength(
    1,
  );
});
