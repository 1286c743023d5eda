import { act, screen } from '@testing-library/react-native';
import { renderActiveWalk } from '../support/renderActiveWalk';
import { pressButton } from '../support/screenSteps';
import { listVisiblePhotos } from './photoSteps';

afterEach(() => jest.useRealTimers());

async function openCamera(options = {}) {
  const app = await renderActiveWalk({ isOnline: false, ...options });
  await app.tickStops(2);
  await pressButton('Take a family photo');
  return app;
}

async function startTimer() {
  await pressButton('Timer off');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await pressButton('Take photo');
}

async function advanceSeconds(count) {
  for (let second = 0; second < count; second++)
    await act(async () => jest.advanceTimersByTime(1000));
}

test('a photo taken offline and signed out is stored with its walk, which stays active', async () => {
  const app = await openCamera();

  await pressButton('Take photo');

  await screen.findByRole('heading', { name: 'Decorate' });
  expect(listVisiblePhotos(app)).toMatchObject([
    { walkId: app.walkId, stopName: 'House 2', status: 'draft' },
  ]);
  expect(app.getWalk().state).toBe('active');
});

test('the flash and the front camera apply to the capture', async () => {
  const { controls } = await openCamera();

  await pressButton('Flash off');
  await pressButton('Use the front camera');
  await pressButton('Take photo');

  expect(controls.captures).toEqual([{ facing: 'front', isFlashOn: true }]);
});

test('the 3 s timer takes the photo after the third second', async () => {
  const { controls } = await openCamera();
  await startTimer();

  await advanceSeconds(2);
  expect(controls.captures).toHaveLength(0);
  await advanceSeconds(1);

  expect(controls.captures).toHaveLength(1);
});

test('leaving the app cancels the timer', async () => {
  const { controls } = await openCamera();
  await startTimer();

  await act(async () => controls.setForeground(false));
  await act(async () => controls.setForeground(true));
  await advanceSeconds(4);

  expect(controls.captures).toHaveLength(0);
});

test('a refused permission leads to Settings, and the camera starts on return', async () => {
  const { controls, services } = await openCamera({ isCameraAllowed: false });

  await pressButton('Open Settings');
  await act(async () => controls.setForeground(false));
  controls.isCameraAllowed = true;
  await act(async () => controls.setForeground(true));

  expect(services.device.lifecycle.openSettings).toHaveBeenCalled();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('a photo taken on a full disk can be saved once there is space', async () => {
  const app = await openCamera();
  app.controls.disk.isFull = true;
  await pressButton('Take photo');
  await screen.findByText(/^Your photo is not saved yet/);

  app.controls.disk.isFull = false;
  await pressButton('Save it again');

  expect(listVisiblePhotos(app)).toHaveLength(1);
  expect(app.controls.captures).toHaveLength(1);
});

test('Back from the editor returns to the stop, which says where the photo is', async () => {
  await openCamera();
  await pressButton('Take photo');
  await screen.findByRole('heading', { name: 'Decorate' });

  await pressButton('Back');

  expect(screen.getByText('Your photo is safe in My Walks.')).toBeOnTheScreen();
});
