import { act, screen } from '@testing-library/react-native';
import { REFUSAL_MESSAGE } from '../../memoryServer/faults';
import { startSampleBackend } from '../support/backend';
import { renderActiveWalk } from '../support/renderActiveWalk';
import { fillField, pressButton } from '../support/screenSteps';

async function claimAtFinish(guess, runtimeOptions = {}) {
  const runtime = await renderActiveWalk(runtimeOptions);
  await runtime.visitStops(1, 2, 3);
  await fillField('Type the magic word', guess);
  await pressButton('Claim the treat');
  return runtime;
}

test('a wrong guess is refused without a signal', async () => {
  await claimAtFinish('toy');

  expect(screen.getByText(/not quite the magic word/)).toBeOnTheScreen();
});

test('a claim made offline shows the word, and the code follows with the signal', async () => {
  const { server } = await startSampleBackend();
  const { controls } = await claimAtFinish(' Joy ', { apiUrl: server.url, isOnline: false });
  await screen.findByText(/The code will appear/);

  await act(async () => controls.setOnline(true));

  expect(await screen.findByText(/^[0-9A-Z]{6}$/)).toBeOnTheScreen();
});

test('a claim whose reply is lost is retried and gets the same code', async () => {
  const { server } = await startSampleBackend();
  server.addFault({ request: 'POST /walks', fail: 'reply', count: 1 });

  const { walkId } = await claimAtFinish('joy', { apiUrl: server.url });

  expect(await screen.findByText(/^[0-9A-Z]{6}$/)).toHaveTextContent(
    server.state.claims.get(walkId).code,
  );
});

test("the server's refusal is shown", async () => {
  const { server } = await startSampleBackend();
  server.addFault({ request: 'POST /walks', refuse: 'not_found' });

  await claimAtFinish('joy', { apiUrl: server.url });

  expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
});
