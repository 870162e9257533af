export interface SocketListeners {
  onOpen(): void;
  onFrame(frame: string): void;
  /** Called once, when the connection fails, drops or is closed by either side. */
  onClose(code: number): void;
}

export interface Socket {
  send(frame: string): void;
  close(): void;
}

/** The part of the WebSocket interface that React Native, browsers and the ws package share. */
interface StandardWebSocket extends Socket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
}

/** Adapts a standard WebSocket to `Socket`. */
export function attachSocketListeners(
  webSocket: StandardWebSocket,
  listeners: SocketListeners,
): Socket {
  webSocket.addEventListener('open', () => listeners.onOpen());
  webSocket.addEventListener('message', (event) => listeners.onFrame(String(event.data)));
  webSocket.addEventListener('close', (event) => listeners.onClose(event.code));
  // A close event follows every error event. The ws package throws if no listener exists.
  webSocket.addEventListener('error', () => undefined);
  return webSocket;
}
