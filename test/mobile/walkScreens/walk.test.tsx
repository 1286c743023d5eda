import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FakeMapView } from '../support/FakeMapView';
import { getOverlay } from '../support/mapQueries';
import { renderActiveWalk } from '../support/renderActiveWalk';
import { renderRuntime } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';
import { mockSystemBack } from '../support/systemBack';
import { attachHarness } from '../walks/walkHarness';

afterEach(() => jest.restoreAllMocks());

test('with pocket mode switched off, backgrounding pauses the walk', async () => {
  const { controls, getWalk } = await renderActiveWalk();
  await fireEventAsync.press(await screen.findByRole('switch', { name: /Pocket mode/ }));

  await act(async () => controls.setForeground(false));

  expect(getWalk().state).toBe('paused');
});

test('a fix in the background reaches the map only on return to the foreground', async () => {
  const runtime = await renderActiveWalk();
  const { controls, emitReading } = attachHarness(runtime, runtime.walkId);
  await act(async () => controls.setForeground(false));

  await act(async () => emitReading([5, 0]));
  expect(getOverlay('walker').data.features).toEqual([]);

  await act(async () => controls.setForeground(true));
  expect(getOverlay('walker').data.features).not.toEqual([]);
});

test('the turn indicator says Now instead of 0 m', async () => {
  const runtime = await renderActiveWalk();
  await runtime.visitStops(1);
  const { walkAlong } = attachHarness(runtime, runtime.walkId);

  await act(async () => walkAlong('90,0 160,0 110,0'));

  expect(screen.getByLabelText('Turn round now')).toHaveTextContent(/Now$/);
});

test('the system Back keeps an active walk open', async () => {
  const pressSystemBack = mockSystemBack();
  const { getWalk } = await renderActiveWalk();

  await pressSystemBack();

  expect(await screen.findByText('Tap Pause or Leave to stop walking.')).toBeOnTheScreen();
  expect(getWalk().state).toBe('active');
});

test('the system Back closes a paused walk', async () => {
  const pressSystemBack = mockSystemBack();
  await renderActiveWalk();
  await pressButton('Pause');

  await pressSystemBack();

  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

test('the system Back dismisses the storage warning and keeps the page below it', async () => {
  const pressSystemBack = mockSystemBack();
  const { controls, tickStops } = await renderActiveWalk();
  await tickStops(1);
  controls.disk.isFull = true;
  await pressButton('Add House 1 to favourites');
  await screen.findByText('Not saved');

  await pressSystemBack();

  expect(screen.queryByText('Not saved')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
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
