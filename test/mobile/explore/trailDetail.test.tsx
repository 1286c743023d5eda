import { downloadPack } from '@glimmerlane/mobile/src/state/packs/downloadPack';
import { getPackReference } from '@glimmerlane/mobile/src/storage/packFiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSamplePack } from '../../support/samplePack';
import { startSampleBackend } from '../support/backend';
import { getMap } from '../support/mapQueries';
import { renderRuntime } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';
import { startRuntime } from '../support/startRuntime';

const sample = createSamplePack({ routeStatistics: { busyRoadM: 62, stepFlightCount: 2 } });
const { pack } = sample;

let server;
let publishedTrail;
let runtime;

beforeEach(async () => {
  ({ server, trail: publishedTrail } = await startSampleBackend(sample));
  runtime = await startRuntime({ apiUrl: server.url, initialUrl: `trail:${pack.id}` });
});

async function openTrailDetail() {
  await renderRuntime(runtime);
  await screen.findByText(pack.description);
}

function downloadVoice(guide) {
  return runtime.store.dispatch(downloadPack(pack.id, guide));
}

test('it gives the time, steps, busy roads, treat and stops', async () => {
  await openTrailDetail();

  const expectedTexts = [
    '15 min',
    '2 flights of steps',
    '60 m by busy roads',
    pack.treatText,
    'House 1',
    'House 3',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Santa is chosen at first', async () => {
  await openTrailDetail();

  expect(screen.getByLabelText('Santa')).toBeChecked();
});

test('the chosen guide is the one downloaded', async () => {
  await openTrailDetail();

  fireEvent.press(screen.getByLabelText('Elf'));
  await pressButton('Download for later');

  await waitFor(() =>
    expect(Object.values(runtime.store.getState().packs.installations)).toMatchObject([
      { guides: ['elf'] },
    ]),
  );
});

test("a guide's greeting comes from the server before any download", async () => {
  const mp3Base64 = Buffer.from('elf greeting').toString('base64');
  jest
    .spyOn(runtime.services.api, 'getGuideGreeting')
    .mockResolvedValue({ mp3Base64, durationMs: 2000 });
  await openTrailDetail();

  fireEvent.press(screen.getByLabelText('Hear Elf'));
  await screen.findByLabelText('Stop');

  expect(await runtime.services.device.files.readText(runtime.controls.currentClip.path)).toBe(
    'elf greeting',
  );
});

test('a long stop list is folded until it is asked for', async () => {
  const stopDistancesM = Array.from({ length: 20 }, (_, index) => index * 20);
  server.publishPack(createSamplePack({ packVersion: 2, stopDistancesM }));
  await openTrailDetail();
  expect(screen.queryByText('House 20')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByText('Show all 20 stops'));

  expect(screen.getByText('House 20')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.addFault({ request: `GET /trails/${pack.id}`, fail: 'request', count: 1 });
  await renderRuntime(runtime);

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});

test('a downloaded trail opens with its own map before the server answers', async () => {
  await downloadVoice('santa');
  server.addFault({ delayUntil: new Promise(() => {}) });

  await openTrailDetail();

  expect(getMap().props.mapStyle.glyphs).toMatch(/^file:/);
});

describe('offline, with only the Elf downloaded', () => {
  beforeEach(async () => {
    await downloadVoice('elf');
    server.addFault({ fail: 'request' });
    runtime.controls.setOnline(false);
    await openTrailDetail();
  });

  test('Santa is disabled, with the reason', () => {
    expect(screen.getByLabelText('Santa')).toBeDisabled();
    expect(screen.getByText('This voice is not downloaded')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elf')).toBeChecked();
  });

  test('the greeting plays from the pack', async () => {
    fireEvent.press(screen.getByLabelText('Hear Elf'));
    await screen.findByLabelText('Stop');

    expect(runtime.controls.playedPaths).toEqual([`packs/${pack.id}/1/audio/elf/greeting.mp3`]);
  });
});

describe('an unpublished trail', () => {
  beforeEach(async () => {
    await downloadVoice('santa');
    publishedTrail.status = 'draft';
  });

  test('is not found', async () => {
    await renderRuntime(runtime);

    expect(await screen.findByText('Trail not found')).toBeOnTheScreen();
  });

  test('can still be resumed by a family that is part of the way round', async () => {
    await runtime.walkController.startWalk({ ...getPackReference(pack), guide: 'santa' });
    await runtime.walkController.pauseWalk();

    await renderRuntime(runtime);

    expect(await screen.findByText(/has been taken down/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Resume')).toBeEnabled();
  });
});
