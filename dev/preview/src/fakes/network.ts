import {
  attachSocketListeners,
  type Network,
  type Socket,
  type SocketListeners,
} from '@all-one/client';
import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';
import { getAirplaneModeSignal } from './airplane-mode';

/** The close code of a connection that failed or dropped (RFC 6455, section 7.4.1). */
const ABNORMAL_CLOSE_CODE = 1006;

export const fakeNetwork: Network = {
  fetch(url, options) {
    const signals = [getAirplaneModeSignal(), ...(options.signal ? [options.signal] : [])];
    return fetch(url, { ...options, signal: AbortSignal.any(signals) });
  },
  openSocket,
  isOnline: () => !getDeviceSetting('airplaneMode'),
  subscribe: (listener) => subscribeToDeviceSetting('airplaneMode', listener),
};

function openSocket(url: string, listeners: SocketListeners): Socket {
  const signal = getAirplaneModeSignal();
  if (signal.aborted) {
    setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
    return { send: () => undefined, close: () => undefined };
  }

  const webSocket = new WebSocket(url);
  signal.addEventListener('abort', () => webSocket.close());
  return attachSocketListeners(webSocket, {
    ...listeners,
    onClose: (code) => listeners.onClose(signal.aborted ? ABNORMAL_CLOSE_CODE : code),
  });
}
