import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// Only the plant's server matters, and the app asks it. NetInfo's own test would call an outside host.
NetInfo.configure({reachabilityShouldRun: () => false, useNativeReachability: false});

/** Calls back when the network changes or the app comes to the front. */
export function watchNetwork(listener: () => void): () => void {
  let last: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({type, isConnected}) => {
    const now = `${type} ${isConnected}`;
    if (now !== (last ?? now)) {
      listener();
    }
    last = now;
  });
  const front = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => {
    stopNetwork();
    front.remove();
  };
}
