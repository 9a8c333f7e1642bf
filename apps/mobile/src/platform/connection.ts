import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network. Returns a function that stops watching. */
export function watchConnection(report: (isConnected: boolean) => void): () => void {
  // Left alone it polls Google. `api/connection.ts` asks our own server, and only when in doubt.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Null means "not known yet", which should not raise the banner.
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
