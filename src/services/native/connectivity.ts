import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that sync still tries.
    subscribeToConnection: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
