import NetInfo from '@react-native-community/netinfo';
import type { NetworkState } from '../interfaces';

export function createNetworkState(): NetworkState {
  // The reachability test requests a Google URL. The app contacts only the users' servers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not show as offline.
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
