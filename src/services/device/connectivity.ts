import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google host from iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Tells at once, and on every change of network, whether there is one. The internet's reach never decides that,
 * as a mine's Wi-Fi may lead to our server alone, but a change in it is a reason to try again.
 */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  let lastNetwork: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength.
    const network = `${type} ${isConnected} ${isInternetReachable}`;
    if (network === lastNetwork) return;
    lastNetwork = network;
    listener(isConnected !== false);
  });
}

/** iOS misses changes while the app is in the background. */
export async function refreshConnection(): Promise<void> {
  await NetInfo.refresh();
}
