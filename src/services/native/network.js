import NetInfo from '@react-native-community/netinfo';

// The library's reachability probe calls a host that is blocked in mainland China.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` with the current state and each change. Returns `unsubscribe`. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
