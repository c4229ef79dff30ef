import { getNetworkStateAsync } from 'expo-network';

export interface ConnectivityService {
  /** Reads the operating system's state. It makes no request. */
  isOnline(): Promise<boolean>;
}

export function createConnectivityService(): ConnectivityService {
  return {
    async isOnline() {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected !== false && isInternetReachable !== false;
    },
  };
}
