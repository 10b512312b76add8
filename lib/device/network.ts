import NetInfo from '@react-native-community/netinfo';

// Whether our own server answers is all that matters, so NetInfo need not call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
