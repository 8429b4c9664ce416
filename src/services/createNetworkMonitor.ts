import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './services';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe would be a network request on behalf of a guest.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
