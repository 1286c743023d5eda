import {
  selectIsRestored,
  selectIsStorageFailing,
} from '@glimmerlane/mobile/src/state/device/deviceSlice';
import { createRuntime } from '@glimmerlane/mobile/src/state/runtime';
import { waitFor } from '@testing-library/react-native';
import { SAMPLE_TRAIL_ID } from '../support/samplePack';
import { createFakeDevice } from './support/fakeDevice';
import { installPack } from './support/installPack';
import { startRuntime } from './support/startRuntime';

test('storage that fails to open is reported and retried', async () => {
  const { device } = createFakeDevice();
  jest.spyOn(device.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const { store, restoration } = createRuntime(device, {
    apiUrl: 'unused://api',
    mapboxToken: null,
  });

  await waitFor(() => expect(selectIsStorageFailing(store.getState())).toBe(true));
  await restoration;
  expect(selectIsRestored(store.getState())).toBe(true);
});

test('the screen is kept awake only while a walk is active', async () => {
  const runtime = await startRuntime();
  await installPack(runtime);

  await runtime.walkController.startWalk({
    trailId: SAMPLE_TRAIL_ID,
    packVersion: 1,
    guide: 'elf',
  });
  runtime.walkController.pauseWalk();

  expect(runtime.services.device.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
