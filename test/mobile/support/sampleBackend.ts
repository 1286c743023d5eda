import { beginSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { startMemoryServer } from '../../memoryServer/startMemoryServer';
import { createSamplePack } from '../../support/samplePack';

export const SAMPLE_PASSWORD = 'a long password';

const openServers = [];
afterEach(() => Promise.all(openServers.splice(0).map(server => server.close())));

/** The in-memory server with the sample trail published. It closes when the test ends. */
export async function startSampleBackend() {
  const server = await startMemoryServer();
  openServers.push(server);
  return { server, trail: server.publishPack(createSamplePack()) };
}

export function registerAccount({ services }, email = 'walker@example.com') {
  return services.api.register({ email, password: SAMPLE_PASSWORD, displayName: 'Walker' });
}

export async function signInWithNewAccount(runtime, email = undefined) {
  const { token } = await registerAccount(runtime, email);
  await runtime.store.dispatch(beginSession(token));
  return token;
}
