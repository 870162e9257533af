import {
  type CancelTimer,
  type Clock,
  NetworkError,
  parseJson,
  type Socket,
  type SocketListeners,
} from '@all-one/common';
import {
  ApiError,
  type JoinRoomFrame,
  ROOM_CONNECT_TIMEOUT_MS,
  ROOM_HEARTBEAT_INTERVAL_MS,
  type RoomAccess,
  type RoomCommand,
  type RoomEvent,
  roomServerFrameSchema,
  TRACK_COUNT_BY_ROOM_MODE,
} from '@all-one/protocol';
import type { AudioPeer, AudioPeerOptions, RoomPeer } from './web-rtc';

export const ROOM_IDLE_TIMEOUT_MS = 2.5 * ROOM_HEARTBEAT_INTERVAL_MS;

export interface RoomConnectionOptions<Peer> {
  access: RoomAccess;
  clock: Clock;
  network: { openSocket(url: string, listeners: SocketListeners): Socket };
  webRtc: { createPeer(options: AudioPeerOptions): Peer };
  onEvent(event: RoomEvent): void;
  /** Called if the connection is lost after `open` resolved, but not after `close`. */
  onDisconnect(error: Error): void;
}

/**
 * A signalling socket and a peer connection to one room, which close together. The media
 * server has no ICE restart, so recovering from a network change takes a new `RoomConnection`.
 */
export class RoomConnection<Peer extends RoomPeer = AudioPeer> {
  readonly peer: Peer;
  private socket: Socket | null = null;
  private pendingOpen: { resolve(): void; reject(error: Error): void } | null = null;
  private cancelTimeout?: CancelTimer;
  private isClosed = false;

  constructor(private readonly options: RoomConnectionOptions<Peer>) {
    this.peer = options.webRtc.createPeer({
      iceServers: options.access.iceServers,
      trackCount: TRACK_COUNT_BY_ROOM_MODE[options.access.mode],
      onDisconnect: () => this.handleFailure(new NetworkError('The peer connection was lost')),
    });
  }

  /** Resolves once audio flows and commands are accepted. */
  open(): Promise<void> {
    if (this.isClosed) return Promise.reject(new NetworkError('The room connection is closed'));
    const { access, network } = this.options;
    const result = new Promise<void>((resolve, reject) => (this.pendingOpen = { resolve, reject }));
    this.restartTimeout(ROOM_CONNECT_TIMEOUT_MS);

    const socketOpened = new Promise<void>((resolve) => {
      this.socket = network.openSocket(access.url, {
        onOpen: resolve,
        onFrame: (text) => this.handleFrame(text),
        onClose: (code) =>
          this.handleFailure(new NetworkError(`Room socket closed with code=${code}`)),
      });
    });
    Promise.all([this.peer.createOffer(), socketOpened])
      .then(([offerSdp]) => this.sendFrame({ type: 'join', token: access.token, offerSdp }))
      .catch((error: Error) => this.handleFailure(error));
    return result;
  }

  isOpen(): boolean {
    return this.socket !== null && this.pendingOpen === null && !this.isClosed;
  }

  /** Drops `command` unless the connection is open. */
  sendCommand(command: RoomCommand): void {
    if (this.isOpen()) this.sendFrame(command);
  }

  close(error: Error = new NetworkError('Room connection closed by the client')): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelTimeout?.();
    this.socket?.close();
    this.peer.close();
    this.pendingOpen?.reject(error);
  }

  private sendFrame(frame: JoinRoomFrame | RoomCommand): void {
    if (!this.isClosed) this.socket?.send(JSON.stringify(frame));
  }

  private handleFrame(text: string): void {
    const frame = parseJson(roomServerFrameSchema, text);
    if (!frame || this.isClosed) return;
    if (frame.type === 'error') return this.handleFailure(ApiError.fromBody(frame));
    if (frame.type === 'answer') {
      this.peer.acceptAnswer(frame.answerSdp).catch((error: Error) => this.handleFailure(error));
      return;
    }

    // The media server sends the first list of participants when the peer connection is up.
    if (frame.type === 'participants') {
      this.pendingOpen?.resolve();
      this.pendingOpen = null;
    }
    if (this.isOpen()) this.restartTimeout(ROOM_IDLE_TIMEOUT_MS);
    if (frame.type !== 'heartbeat') this.options.onEvent(frame);
  }

  private restartTimeout(timeoutMs: number): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.options.clock.startTimer(timeoutMs, () =>
      this.handleFailure(
        new NetworkError(`Room connection timed out after timeoutMs=${timeoutMs}`),
      ),
    );
  }

  private handleFailure(error: Error): void {
    const wasOpen = this.isOpen();
    this.close(error);
    if (wasOpen) this.options.onDisconnect(error);
  }
}
