import { createHttpClient } from '@glimmerlane/mobile/src/api/httpClient';
import { sendJson, startHttpServer } from '../support/httpServer';

const UNAUTHENTICATED = { error: { code: 'unauthenticated', message: 'Please sign in.' } };

async function createClient(handleRequest) {
  const onTokenRejected = jest.fn();
  const apiUrl = await startHttpServer(handleRequest);
  return {
    onTokenRejected,
    http: createHttpClient({ apiUrl, getToken: () => 'current', onTokenRejected }),
  };
}

test('the token is sent as a bearer header', async () => {
  const { http } = await createClient((request, response) => sendJson(response, request.headers));

  expect((await http.get('/me')).data.authorization).toBe('Bearer current');
});

test('a call times out after 15 s', async () => {
  const { http } = await createClient((_request, response) => sendJson(response, {}));

  expect((await http.get('/trails')).config.timeout).toBe(15_000);
});

test('a timeout counts as unreachable', async () => {
  const { http } = await createClient(() => {});

  await expect(http.get('/trails', { timeout: 20 })).rejects.toMatchObject({
    failure: { code: 'unreachable' },
  });
});

test('a Wi-Fi login page counts as unreachable', async () => {
  const { http } = await createClient((_request, response) => response.end('<html></html>'));

  await expect(http.get('/trails')).rejects.toMatchObject({ failure: { code: 'unreachable' } });
});

test('a refusal of the current token is reported', async () => {
  const { http, onTokenRejected } = await createClient((_request, response) =>
    sendJson(response, UNAUTHENTICATED, 401),
  );

  await expect(http.get('/me')).rejects.toThrow('Please sign in.');

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

test('a refusal of an earlier token leaves the current session alone', async () => {
  const { http, onTokenRejected } = await createClient((_request, response) =>
    sendJson(response, UNAUTHENTICATED, 401),
  );

  await expect(http.get('/me', { headers: { Authorization: 'Bearer earlier' } })).rejects.toThrow();

  expect(onTokenRejected).not.toHaveBeenCalled();
});
