// Hermes has no `crypto.getRandomValues`; this import must precede every module that creates an id.
import 'react-native-get-random-values';
import { createElement } from 'react';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/createNativeDevice';
import { createRuntime } from './src/state/runtime';

// babel.config.js replaces these with the build's settings.
declare const API_URL: string;
declare const MAPBOX_TOKEN: string | null;

const runtime = createRuntime(createNativeDevice(), { apiUrl: API_URL, mapboxToken: MAPBOX_TOKEN });

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { runtime }),
  );
}

AppRegistry.registerComponent(appName, () => Root);
