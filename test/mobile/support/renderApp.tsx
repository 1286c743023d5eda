import { App } from '@glimmerlane/mobile/src/App';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startRuntime } from './startRuntime';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the real screens over a runtime from `startRuntime`. */
export async function renderRuntime(runtime) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App runtime={runtime} />
    </SafeAreaProvider>,
  );
  return runtime;
}

export async function renderApp(options = {}) {
  return renderRuntime(await startRuntime(options));
}
