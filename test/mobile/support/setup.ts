import '../../support/seedProperties';
import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

setUpTests();
// The bottom sheet passes dependency arrays, which Reanimated warns about on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 15_000 });

// A runtime lives as long as its process, so its retry and cache timers are cleared here.
const scheduleTimeout = globalThis.setTimeout;
const timers = [];
globalThis.setTimeout = Object.assign((...timeoutArguments) => {
  const timer = scheduleTimeout(...timeoutArguments);
  timers.push(timer);
  return timer;
}, scheduleTimeout);
afterAll(() => timers.forEach(timer => clearTimeout(timer)));

// Replies from the loopback server update the store outside `act`, as they do in the app.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native handles, which the bottom sheet warns about on every render.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) printWarning(message, ...details);
};
