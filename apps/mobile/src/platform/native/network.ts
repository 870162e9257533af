import { attachSocketListeners, type Network } from '@all-one/client';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

export function createNativeNetwork(): Network {
  // NetInfo would otherwise poll a Google URL. Internet reachability is also irrelevant here,
  // because the server can be on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let currentState: NetInfoState | undefined;
  NetInfo.addEventListener((state) => {
    const hasChanged = getConnectionKey(state) !== getConnectionKey(currentState);
    currentState = state;
    if (hasChanged) listeners.forEach((listener) => listener());
  });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url, socketListeners) =>
      attachSocketListeners(new WebSocket(url), socketListeners),
    // An unknown state counts as online, so that the first request after launch is attempted.
    isOnline: () => currentState?.isConnected !== false,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Identifies the connection, omitting details that change constantly, such as signal strength. */
function getConnectionKey(state: NetInfoState | undefined): string {
  const ipAddress = state?.details && 'ipAddress' in state.details ? state.details.ipAddress : null;
  return JSON.stringify([state?.isConnected, state?.type, ipAddress]);
}
