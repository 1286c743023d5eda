import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSamplePack } from '../../support/samplePack';
import { startSampleBackend } from '../support/backend';
import { installPack } from '../support/installPack';
import { renderApp } from '../support/renderApp';

const sample = createSamplePack();
const { pack } = sample;
const POSTER_TEXT = `trail:${pack.id}`;

let server;

beforeEach(async () => {
  ({ server } = await startSampleBackend(sample));
});

async function openScan(options = {}) {
  const runtime = await renderApp({ apiUrl: server.url, ...options });
  await act(async () => fireEvent.press(screen.getByLabelText('Scan')));
  return runtime;
}

/** A camera reports a code in every frame that shows it. */
async function showCode(text: string) {
  const { onCode } = screen.getByTestId('code-scanner').props;
  await act(async () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) onCode(text);
  });
}

function typeCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Trail code'), text);
  fireEvent.press(screen.getByLabelText('Open trail'));
}

describe('a poster in the dark', () => {
  test('can be lit with the torch', async () => {
    await openScan();

    fireEvent.press(screen.getByLabelText('Turn the torch on'));

    expect(screen.getByTestId('code-scanner')).toHaveProp('isTorchOn', true);
  });

  test('can be typed in while the camera is on', async () => {
    await openScan();

    typeCode('holl-y234');

    expect(await screen.findByText(pack.description)).toBeOnTheScreen();
  });

  test('opens its trail once, however many frames show it', async () => {
    await openScan();
    await showCode(POSTER_TEXT);
    await screen.findByText(pack.description);

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Search trails and places')).toBeOnTheScreen();
  });
});

test('an unknown code shows "Trail not found" and is looked up once', async () => {
  await openScan();
  await showCode('trail:AAAABBBB');
  await screen.findByText('Trail not found');

  await showCode('trail:AAAABBBB');

  expect(screen.getByText('Trail not found')).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path === '/trails/AAAABBBB')).toHaveLength(1);
});

test('scanning goes on after a code that is not a trail', async () => {
  await openScan();
  await showCode('WIFI:S:Cafe;;');
  await screen.findByText('Trail not found');

  await showCode(POSTER_TEXT);

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});

test('with the camera denied, a typed code opens the trail', async () => {
  await openScan({ isCameraAllowed: false });
  await screen.findByText('The camera is off');

  typeCode(pack.id);

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});

test('a typed code of the wrong length is explained beside the field', async () => {
  await openScan();

  typeCode('ABC');

  expect(await screen.findByText('A trail code has 8 letters and numbers')).toBeOnTheScreen();
});

test('a downloaded trail opens offline', async () => {
  server.addFault({ fail: 'request' });
  const runtime = await openScan({ isOnline: false });
  await act(() => installPack(runtime));

  await showCode(POSTER_TEXT);

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});

test('a code scanned with no signal can be retried without the poster', async () => {
  const removeFault = server.addFault({ fail: 'request' });
  await openScan();
  await showCode(POSTER_TEXT);
  const retryButton = await screen.findByLabelText('Retry');

  removeFault();
  fireEvent.press(retryButton);

  expect(await screen.findByText(pack.description)).toBeOnTheScreen();
});
