import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server';

/** Reports whether our server can be reached. Returns a function that stops watching. */
export function watchConnection(report: (isOnline: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl('/healthz'),
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  // Null means "not known yet", which should not raise the banner.
  return NetInfo.addEventListener((state) =>
    report(state.isConnected !== false && state.isInternetReachable !== false),
  );
}
