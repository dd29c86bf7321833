import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its own probe goes to an outside host, and ship Wi-Fi is "connected" with no uplink anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the link is worth trying: the network changed, or the app came to the front. */
export function onLinkHint(listener) {
  let known;
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known && known !== network) listener();
    known = network;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
