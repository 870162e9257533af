import type { SocketListeners } from '@all-one/client';
import type { Command, ServerFrame } from '@all-one/protocol';
import { FakeNetwork } from '@all-one/test-support/fake-network';
import { FakeRoom, ROOM_URL } from './fake-room';

/** Sends HTTP requests to msw, and implements the server's side of the socket. */
export class FakeSocketNetwork extends FakeNetwork {
  readonly room = new FakeRoom();
  /** The commands that the app has sent, oldest first. */
  readonly commands: Command[] = [];
  /** Replace it to add a message to an ack, to refuse a command, or (with null) to not answer. */
  answerCommand: (command: Command) => Partial<ServerFrame> | null = () => ({ type: 'ack' });

  private socketListeners: SocketListeners | null = null;

  override openSocket(url: string, listeners: SocketListeners) {
    if (url === ROOM_URL) return this.room.openSocket(listeners);
    this.socketListeners = listeners;
    void Promise.resolve().then(() => this.socketListeners?.onOpen());
    return {
      send: (json: string) =>
        void Promise.resolve().then(() => this.receiveFrame(JSON.parse(json))),
      close: () => void (this.socketListeners = null),
    };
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
