import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

export interface Connection {
  online: boolean;
  /** Mobile data, on which a large download costs money. Only Android can tell a hotspot too. */
  metered: boolean;
}

export interface Network {
  current(): Promise<Connection>;
  /** Calls the listener with the present state too. Returns the way to stop. */
  watch(listener: (connection: Connection) => void): () => void;
}

// By default NetInfo pings a third party to test the link. The app talks only to its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

function connectionOf(state: NetInfoState): Connection {
  return {
    online: state.isConnected !== false,
    metered: state.type === 'cellular' || state.details?.isConnectionExpensive === true,
  };
}

export const network: Network = {
  current: async () => connectionOf(await NetInfo.fetch()),
  watch: (listener) => NetInfo.addEventListener((state) => listener(connectionOf(state))),
};
