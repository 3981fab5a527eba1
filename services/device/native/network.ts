import NetInfo from '@react-native-community/netinfo';
import { SERVER_TIME_HEADER } from '../../api/errors';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // "Online" means that this server answers. NetInfo's default probe and Android's own both ask Google.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.headers.has(SERVER_TIME_HEADER),
  });
  return {
    // Both fields are null while unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
    createSocket: (url, protocols) => new WebSocket(url, protocols),
  };
}
