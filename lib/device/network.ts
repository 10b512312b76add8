import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// Whether our own server answers is all that matters, so NetInfo need not call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Signal strength and a cell's generation come and go without breaking a connection. */
function networkOf({ isConnected, type, details }: NetInfoState): string | null {
  if (isConnected === false) return null;
  return details && 'ipAddress' in details ? `${type} ${details.ipAddress}` : type;
}

/** Reports a name for the device's network, which differs when the network does. Null is none. */
export function watchNetwork(listener: (network: string | null) => void): () => void {
  return NetInfo.addEventListener((state) => listener(networkOf(state)));
}
