import {
  attachSocketListeners,
  type Network,
  type Socket,
  type SocketListeners,
} from '@all-one/client';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

/** Real HTTP and sockets behind an airplane-mode switch, with hooks that inject faults. */
export class FakeNetwork implements Network {
  /** Decides whether, when and how often a socket frame arrives. Applies to both directions. */
  routeFrame = (_frame: string, deliverFrame: () => void) => deliverFrame();
  /** Runs after the server has answered. It can delay the response, or drop it by throwing. */
  interceptResponse: (url: string) => unknown = () => undefined;
  private isEnabled = true;
  private readonly listeners = new Set<() => void>();

  async fetch(url: string, options: RequestInit) {
    if (!this.isEnabled) throw new TypeError('The fake network is offline');
    const response = await fetch(url, options);
    await this.interceptResponse(url);
    return response;
  }

  openSocket(url: string, listeners: SocketListeners): Socket {
    const socket = attachSocketListeners(new WebSocket(url), {
      ...listeners,
      onFrame: (frame) => this.routeFrame(frame, () => listeners.onFrame(frame)),
    });
    return {
      send: (frame) => this.routeFrame(frame, () => socket.send(frame)),
      close: () => socket.close(),
    };
  }

  /** Resolves once a frame of `type` has been dropped. */
  dropNextFrame(type: string) {
    const { routeFrame } = this;
    return new Promise<void>((resolve) => {
      this.routeFrame = (frame, deliverFrame) => {
        if (JSON.parse(frame).type !== type) return deliverFrame();
        this.routeFrame = routeFrame;
        resolve();
      };
    });
  }

  dropNextResponse(urlPattern: RegExp) {
    const { interceptResponse } = this;
    this.interceptResponse = (url) => {
      if (!urlPattern.test(url)) return;
      this.interceptResponse = interceptResponse;
      throw new TypeError(`The fake network dropped the response of url=${url}`);
    };
  }

  /** Delays the responses whose URL matches until `releaseResponses` is called. */
  holdResponses(urlPattern: RegExp) {
    const { interceptResponse } = this;
    let hasResponse = false;
    let releaseResponses!: () => void;
    const release = new Promise<void>((resolve) => (releaseResponses = resolve));
    this.interceptResponse = (url) => {
      if (!urlPattern.test(url)) return interceptResponse(url);
      hasResponse = true;
      return release;
    };
    return { releaseResponses, waitForResponse: () => waitUntil(() => hasResponse) };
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
