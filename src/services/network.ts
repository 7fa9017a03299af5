import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";

export type Connection = { isOnline: boolean; isWifi: boolean };

export type Network = {
  getConnection(): Promise<Connection>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (connection: Connection) => void): () => void;
};

function toConnection({ isConnected, type }: NetworkState): Connection {
  // An unknown state counts as online, so that the request itself decides.
  return { isOnline: isConnected !== false, isWifi: type === NetworkStateType.WIFI };
}

export const network: Network = {
  getConnection: async () => toConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toConnection(state)));
    return () => subscription.remove();
  },
};
