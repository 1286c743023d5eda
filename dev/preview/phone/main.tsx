import { App } from '@glimmerlane/mobile/src/App';
import { createRuntime } from '@glimmerlane/mobile/src/state/runtime';
import type { Runtime } from '@glimmerlane/mobile/src/state/runtime';
import { createRoot } from 'react-dom/client';
import { API_PROXY_PATH } from '../simulator/apiProxy';
import { PHONE_READY_MESSAGE } from '../simulator/phoneReadyMessage';
import { simulator } from '../simulator/simulator';
import type { Simulator } from '../simulator/simulator';
import { registerFileWorker } from '../standIns/registerFileWorker';
import { standInDevice } from '../standIns/standInDevice';
import { ignoreHiddenLayouts } from './ignoreHiddenLayouts';
import { loadFonts } from './loadFonts';
import { SimulatedSafeArea } from './SimulatedSafeArea';

declare global {
  /** How the panel and the acceptance tests reach the simulated phone. */
  interface Window {
    runtime: Runtime;
    simulator: Simulator;
  }
}

ignoreHiddenLayouts();
await Promise.all([loadFonts(), registerFileWorker()]);

window.simulator = simulator;
window.runtime = createRuntime(standInDevice, {
  apiUrl: location.origin + API_PROXY_PATH,
  mapboxToken: import.meta.env.MAPBOX_TOKEN ?? null,
});

window.parent.postMessage(PHONE_READY_MESSAGE);

// Errors that the app's boundary catches are reported too, so that tests fail on them.
createRoot(document.getElementById('root') as HTMLElement, {
  onCaughtError: error => reportError(error),
}).render(
  <SimulatedSafeArea>
    <App runtime={window.runtime} />
  </SimulatedSafeArea>,
);
