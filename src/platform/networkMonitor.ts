import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability check would poll a Google server.
  configure({ reachabilityShouldRun: () => false });

  return {
    addListener: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
