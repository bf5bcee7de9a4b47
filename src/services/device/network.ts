import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/system';

/** `isConnected` is null while unknown. Only a known absence of a network counts as offline. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkService(): NetworkService {
  // Must precede every other call: by default, NetInfo on iOS requests a Google URL every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(hasConnection(state))),
  };
}
