import { attachSocketListeners, type Network, type Socket, type SocketListeners } from '@all-one/client';
import { WebSocket } from 'ws';

/** Real HTTP and sockets behind an airplane-mode switch. */
export class FakeNetwork implements Network {
  private isEnabled = true;
  private readonly listeners = new Set<() => void>();

  async fetch(url: string, options: RequestInit) {
    if (!this.isEnabled) throw new TypeError('The fake network is offline');
    return fetch(url, options);
  }

  openSocket(url: string, listeners: SocketListeners): Socket {
    return attachSocketListeners(new WebSocket(url), listeners);
  }

  isOnline() {
    return this.isEnabled;
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isEnabled = isOnline;
    for (const listener of this.listeners) listener();
  }
}
