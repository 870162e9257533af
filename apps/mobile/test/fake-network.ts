import type { Network, SocketListeners } from '@all-one/client';
import type { Command, ServerFrame } from '@all-one/protocol';

/** Sends HTTP requests to msw, and plays the server's side of the socket. */
export class FakeNetwork implements Network {
  /** The commands that the app has sent, oldest first. */
  readonly commands: Command[] = [];
  /** Replace it to add a message to an ack, to refuse a command, or (with null) to not answer. */
  answerCommand: (command: Command) => Partial<ServerFrame> | null = () => ({ type: 'ack' });

  private hasConnection = true;
  private socketListeners: SocketListeners | null = null;
  private readonly subscribers = new Set<() => void>();

  async fetch(url: string, options: RequestInit) {
    if (!this.hasConnection) throw new TypeError('Network request failed');
    return fetch(url, options);
  }

  openSocket(_url: string, listeners: SocketListeners) {
    this.socketListeners = listeners;
    void Promise.resolve().then(() => this.socketListeners?.onOpen());
    return {
      send: (json: string) =>
        void Promise.resolve().then(() => this.receiveFrame(JSON.parse(json))),
      close: () => void (this.socketListeners = null),
    };
  }

  isOnline() {
    return this.hasConnection;
  }

  subscribe(subscriber: () => void) {
    this.subscribers.add(subscriber);
    return () => void this.subscribers.delete(subscriber);
  }

  setOnline(isOnline: boolean) {
    this.hasConnection = isOnline;
    this.subscribers.forEach((subscriber) => subscriber());
  }

  emitFrame(frame: Partial<ServerFrame>) {
    this.socketListeners?.onFrame(JSON.stringify(frame));
  }

  private receiveFrame({ requestId, ...frame }) {
    if (frame.type === 'authenticate') {
      return this.emitFrame({ type: 'ready', serverTime: new Date().toISOString() });
    }
    this.commands.push(frame);
    const answer = requestId === undefined ? null : this.answerCommand(frame);
    if (answer) this.emitFrame({ ...answer, requestId });
  }
}
