import { act, screen, waitFor } from '@testing-library/react-native';
import { createSamplePack, createUuid, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { startSampleBackend } from '../support/backend';
import { renderActiveWalk } from '../support/renderActiveWalk';
import { pressButton } from '../support/screenSteps';

async function pauseAfterFirstStop(server) {
  const runtime = await renderActiveWalk({ apiUrl: server.url });
  await runtime.visitStops(1);
  await pressButton('Pause');
  await pressButton('Back');
  return runtime;
}

async function openUpdateOffer() {
  const { server } = await startSampleBackend();
  server.publishPack(createSamplePack({ packVersion: 2, magicWord: 'ELF' }));
  const runtime = await pauseAfterFirstStop(server);
  await waitFor(() =>
    expect(Object.values(runtime.store.getState().server.queries)).toContainEqual(
      expect.objectContaining({ endpointName: 'getTrail', status: 'fulfilled' }),
    ),
  );
  await pressButton('Resume');
  return { server, ...runtime };
}

test('Resume does not wait for a server that never answers', async () => {
  const { server } = await startSampleBackend();
  server.addFault({ delayUntil: new Promise(() => {}) });
  const { getWalk } = await pauseAfterFirstStop(server);

  await pressButton('Resume');

  expect(getWalk().state).toBe('active');
});

test('an accepted update keeps the ticks, and the letters follow the new word', async () => {
  const { getWalk } = await openUpdateOffer();

  await pressButton('Update and resume');

  expect(await screen.findByText('E _ _')).toBeOnTheScreen();
  expect(getWalk()).toMatchObject({ packVersion: 2, visitedStopIds: [createUuid(1)] });
});

test('a declined update resumes on the same version', async () => {
  const { getWalk } = await openUpdateOffer();

  await pressButton('Resume without updating');

  expect(getWalk()).toMatchObject({ state: 'active', packVersion: 1 });
});

test('after a failed update the saved version can still be walked', async () => {
  const { getWalk, server } = await openUpdateOffer();
  server.addFault({ fail: 'request' });
  await pressButton('Update and resume');

  await pressButton('Use the saved version');

  expect(getWalk()).toMatchObject({ state: 'active', packVersion: 1 });
});

test('walking the saved version dismisses a failed update', async () => {
  const { server } = await openUpdateOffer();
  server.addFault({ fail: 'request' });
  await pressButton('Update and resume');

  await pressButton('Use the saved version');
  await pressButton('Pause');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.queryByText(/^The download stopped/)).toBeNull();
});

test('starting a left trail again offers to carry its ticks over', async () => {
  const { server } = await startSampleBackend();
  const { controls, visitStops } = await renderActiveWalk({ apiUrl: server.url });
  await visitStops(1);
  await pressButton('Leave');
  await act(async () => controls.openUrl(`trail:${SAMPLE_TRAIL_ID}`));

  await pressButton('Start walk');
  await pressButton('Keep our ticks');

  await screen.findByRole('button', { name: 'Pause' });
  expect(screen.getByText('J _ _')).toBeOnTheScreen();
});

test('deleting a walk frees its pack', async () => {
  const { server } = await startSampleBackend();
  const { controls } = await pauseAfterFirstStop(server);

  await pressButton('Delete the walk on Holly Lane Lights');
  await pressButton('Delete');

  await screen.findByText('No walks yet');
  await waitFor(() => expect(controls.disk.files.size).toBe(0));
});
