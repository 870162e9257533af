import type { SocketListeners } from '@all-one/client';
import {
  ROOM_HEARTBEAT_INTERVAL_MS,
  type RoomCommand,
  type RoomParticipant,
  type RoomServerFrame,
} from '@all-one/protocol';

export const ROOM_URL = 'wss://media.test';

/** Implements the media server's side of a room's socket. */
export class FakeRoom {
  /** The commands that the app has sent, oldest first. */
  readonly commands: RoomCommand[] = [];
  private participants: RoomParticipant[] = [];
  private listeners: SocketListeners | null = null;

  openSocket(listeners: SocketListeners) {
    const timer = setInterval(
      () => this.emitFrame({ type: 'heartbeat' }),
      ROOM_HEARTBEAT_INTERVAL_MS,
    );
    void Promise.resolve().then(() => listeners.onOpen());
    return {
      send: (json: string) => {
        const frame = JSON.parse(json);
        if (frame.type !== 'join') return void this.commands.push(frame);
        this.listeners = listeners;
        this.setParticipants(this.participants);
      },
      close: () => {
        clearInterval(timer);
        if (this.listeners === listeners) this.listeners = null;
      },
    };
  }

  setParticipants(participants: RoomParticipant[]) {
    this.participants = participants;
    this.emitFrame({ type: 'participants', participants });
  }

  emitFrame(frame: RoomServerFrame) {
    this.listeners?.onFrame(JSON.stringify(frame));
  }
}
