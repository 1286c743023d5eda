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
