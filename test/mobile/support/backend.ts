import { beginSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { waitFor } from '@testing-library/react-native';
import { startMemoryServer } from '../../memoryServer/startMemoryServer';
import { createSamplePack } from '../../support/samplePack';
import { registerUser } from '../../support/testClient';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map(server => server.close())));

/** An empty in-memory server. It closes when the test ends. */
export async function startBackend() {
  const server = await startMemoryServer();
  openServers.push(server);
  return server;
}

/** As `startBackend`, with `sample` published. */
export async function startSampleBackend(sample = createSamplePack()) {
  const server = await startBackend();
  return { server, trail: server.publishPack(sample) };
}

export async function signInWithNewAccount({ services, store }) {
  const { token } = await registerUser(services.settings.apiUrl);
  await store.dispatch(beginSession(token));
  return token;
}

/** Delays the next matching request until `release` is called. */
export function holdRequest(server, request: string) {
  let release;
  server.addFault({ request, count: 1, delayUntil: new Promise(resolve => (release = resolve)) });
  const hasArrived = () =>
    server.requests.some(({ method, path }) => `${method} ${path}`.startsWith(request));
  return {
    release,
    waitForArrival: () => waitFor(() => expect(hasArrived()).toBe(true)),
  };
}
