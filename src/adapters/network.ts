import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services/network';

export function createNetworkService(): NetworkService {
  // By default NetInfo tests reachability with periodic requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, options) => fetch(url, options),
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  };
}
