import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device/device-services';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    // The default URL belongs to a third party. Any answer from our server proves a connection.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: () => Promise.resolve(true),
    // Android's own check fails on a workplace network that blocks Google and allows our server.
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
