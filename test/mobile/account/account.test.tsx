import { endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { screen, waitFor } from '@testing-library/react-native';
import { registerUser } from '../../support/testClient';
import { signInWithNewAccount, startSampleBackend } from '../support/backend';
import { renderRuntime } from '../support/renderApp';
import { fillField, openTab, pressButton } from '../support/screenSteps';
import { startRuntime } from '../support/startRuntime';

let server;
let runtime;

beforeEach(async () => {
  ({ server } = await startSampleBackend());
  runtime = await startRuntime({ apiUrl: server.url });
});

async function openAccount() {
  await renderRuntime(runtime);
  await openTab('Favourites');
  await pressButton('Account');
}

async function expectSignedIn() {
  await screen.findByRole('heading', { name: 'Favourites' });
  expect(runtime.controls.disk.token).toEqual(expect.any(String));
}

test('registering signs in and returns to the screen that asked', async () => {
  await openAccount();
  await pressButton('Create an account');

  await fillField('Your name', 'Walker');
  await fillField('E-mail', ' Walker@Example.com ');
  await fillField('Password', 'a long password');
  await pressButton('Create account');

  await expectSignedIn();
});

test('an invalid field shows its error and sends nothing', async () => {
  await openAccount();

  await fillField('E-mail', 'walker');
  await pressButton('Sign in');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.requests.map(request => request.path)).not.toContain('/auth/login');
});

test('a wrong password is refused and the typed e-mail stays', async () => {
  const { email } = (await registerUser(server.url)).credentials;
  await openAccount();

  await fillField('E-mail', email);
  await fillField('Password', 'not the password');
  await pressButton('Sign in');

  expect(await screen.findByText(/match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('a forgotten password is reset with the e-mailed code', async () => {
  const { email } = (await registerUser(server.url)).credentials;
  await openAccount();
  await fillField('E-mail', email);
  await pressButton('Forgotten your password?');
  await pressButton('Send me a code');
  await waitFor(() => expect(server.sentMail).toHaveLength(1));

  await fillField('Code from the e-mail', server.sentMail[0].text.match(/\d{4} ?\d{4}/)[0]);
  await fillField('New password', 'another long password');
  await pressButton('Save and sign in');

  await expectSignedIn();
});

test('signing out removes the token from the keychain', async () => {
  await signInWithNewAccount(runtime);
  await openAccount();

  await pressButton('Sign out');

  expect(runtime.controls.disk.token).toBeNull();
});

test('an expired session can be signed out', async () => {
  await signInWithNewAccount(runtime);
  await runtime.store.dispatch(endSession('expired'));
  await openAccount();

  await pressButton('Sign out');

  expect(runtime.controls.disk.token).toBeNull();
});

test('deleting the account removes it from the server and signs out', async () => {
  await signInWithNewAccount(runtime);
  await openAccount();

  await pressButton('Delete account');
  await pressButton('Delete everything');

  await screen.findByText('Your account has been deleted');
  expect(server.state.users.size).toBe(0);
  expect(runtime.controls.disk.token).toBeNull();
});
