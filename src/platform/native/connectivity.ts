import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

/** Call this once: `configure` removes existing listeners. */
export function createNativeConnectivity(): Connectivity {
  // The default reachability check polls a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the request itself decides.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
