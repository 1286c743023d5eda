import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google host on iOS. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, and requests are worth trying then.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
