import { toggleFavourite } from '@glimmerlane/mobile/src/state/favourites/favouriteThunks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { REFUSAL_MESSAGE } from '../../memoryServer/faults';
import { createUuid, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { registerUser } from '../../support/testClient';
import { signInWithNewAccount, startSampleBackend } from '../support/backend';
import { renderRuntime } from '../support/renderApp';
import { fillField, openTab, pressButton } from '../support/screenSteps';
import { startRuntime } from '../support/startRuntime';

const VOTE = { trailId: SAMPLE_TRAIL_ID, stopId: createUuid(1) };

let server;
let trail;
let runtime;

beforeEach(async () => {
  ({ server, trail } = await startSampleBackend());
  trail.votingState = 'open';
  runtime = await startRuntime({ apiUrl: server.url });
  runtime.store.dispatch(
    toggleFavourite({ ...VOTE, trailName: 'Holly Lane Lights', stopName: 'House 1' }),
  );
});

async function openFavourites() {
  await renderRuntime(runtime);
  await openTab('Favourites');
}

test('a vote tapped while signed out is cast after signing in', async () => {
  const { email, password } = (await registerUser(server.url)).credentials;
  await openFavourites();

  await pressButton('Vote for House 1');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');

  expect(await screen.findByText('Your vote')).toBeOnTheScreen();
});

test('a refused vote shows the message and changes nothing', async () => {
  await signInWithNewAccount(runtime);
  server.addFault({ request: 'PUT /trails', refuse: 'voting_not_open' });
  await openFavourites();

  await pressButton('Vote for House 1');

  expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Your vote')).toBeNull();
});

test('an expired token leads to Sign in', async () => {
  await signInWithNewAccount(runtime);
  server.addFault({ request: 'PUT /trails', refuse: 'unauthenticated' });
  await openFavourites();

  await pressButton('Vote for House 1');

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test("the notifier's message enables the vote button", async () => {
  trail.votingState = 'notStarted';
  await openFavourites();
  await screen.findByText('Voting has not opened yet');

  trail.votingState = 'open';
  await act(async () =>
    runtime.controls.sendNotifierMessage({ type: 'votingOpened', trailId: SAMPLE_TRAIL_ID }),
  );

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Vote for House 1' })).toBeEnabled(),
  );
});

test('the winner is shown once voting closes', async () => {
  await signInWithNewAccount(runtime);
  await runtime.services.api.castVote(VOTE);
  trail.votingState = 'closed';

  await openFavourites();

  expect(await screen.findByText('Voted best lights')).toBeOnTheScreen();
});
