import { createRuntime } from '@glimmerlane/mobile/src/state/runtime';
import { createFakeDevice } from './fakeDevice';

// axios rejects this protocol without opening a socket.
const UNREACHABLE_API_URL = 'unreachable://api';

/** Starts the app's state on a fake device, with no screens. */
export async function startRuntime({
  apiUrl = UNREACHABLE_API_URL,
  mapboxToken = null,
  ...deviceOptions
} = {}) {
  const { device, controls } = createFakeDevice(deviceOptions);
  const runtime = createRuntime(device, { apiUrl, mapboxToken });
  await runtime.restoration;
  return { ...runtime, controls };
}

/** A new process on the same disk. */
export async function restartRuntime({ services, controls }, options = {}) {
  await services.persistence.flush();
  return startRuntime({ apiUrl: services.settings.apiUrl, disk: controls.disk, ...options });
}
