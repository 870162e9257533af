import { attachSocketListeners, type CancelTimer } from '@all-one/common';
import { type AudioPacket, NodeRoomPeer } from '@all-one/node-media';
import {
  CALL_RECONNECT_TIMEOUT_MS,
  ROOM_CONNECT_TIMEOUT_MS,
  type RoomAccess,
  type RoomCommand,
  type RoomEvent,
  SECOND_MS,
} from '@all-one/protocol';
import { RoomLink, type RoomLinkDependencies } from '@all-one/room-client';
import { WebSocket } from 'ws';
import type { AudioOutput, InputPacket } from '../audio/audio-relay';
import type { CodecName } from '../audio/codecs';
import { getBindAddress } from '../config';
import type { GatewayContext } from '../gateway-context';
import { ReorderBuffer } from '../rtp/reorder-buffer';
import type { SipSession } from './watch-session';

export interface RoomListeners {
  onAudio(packet: InputPacket): void;
  onEvent(event: RoomEvent): void;
  onConnect(): void;
  onDisconnect(): void;
  /** The room could not be joined, or joined again, in time. */
  onTimeout(): void;
}

/** Keeps one call in its room on a media server, as an ordinary participant. */
export class CallRoom implements AudioOutput {
  private readonly link: RoomLink<NodeRoomPeer>;
  private readonly reorderBuffer: ReorderBuffer<AudioPacket>;
  private initialAccess: RoomAccess | null;
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    private readonly context: GatewayContext,
    private readonly session: SipSession,
    private readonly listeners: RoomListeners,
  ) {
    this.initialAccess = session.room;
    this.reorderBuffer = new ReorderBuffer(
      context.clocks.audio,
      ({ sequenceNumber, timestamp, marker, payload }, sourceKey) =>
        listeners.onAudio({
          sequenceNumber,
          timestamp,
          marker,
          payload,
          codecName: 'OPUS',
          sourceKey,
        }),
    );
    this.link = new RoomLink(this.createLinkDependencies(), {
      fetchRoomAccess: () => this.fetchRoomAccess(),
      getRetryDelayMs: (failureCount) => (failureCount === 0 ? 0 : SECOND_MS),
      onEvent: (event) => listeners.onEvent(event),
      onConnect: () => {
        this.stopTimeout();
        listeners.onConnect();
      },
      onDisconnect: () => this.handleDisconnect(),
      // The session has ended. Its status, which has the reason, ends the call before the timeout.
      onRefusal: () => this.handleDisconnect(),
    });
  }

  start(): void {
    this.startTimeout(ROOM_CONNECT_TIMEOUT_MS);
    this.link.start();
  }

  stop(): void {
    this.stopTimeout();
    this.link.stop();
    this.reorderBuffer.clear();
  }

  isConnected(): boolean {
    return this.link.findOpenConnection() !== null;
  }

  getCodecName(): CodecName {
    return 'OPUS';
  }

  sendPacket(packet: AudioPacket): void {
    this.link.findOpenConnection()?.peer.sendPacket(packet);
  }

  /** Returns false if the room is not connected. */
  sendCommand(command: RoomCommand): boolean {
    this.link.findOpenConnection()?.sendCommand(command);
    return this.isConnected();
  }

  private createLinkDependencies(): RoomLinkDependencies<NodeRoomPeer> {
    const { clocks, config, logger } = this.context;
    return {
      clock: clocks.audio,
      network: {
        openSocket: (url, listeners) => attachSocketListeners(new WebSocket(url), listeners),
      },
      webRtc: {
        createPeer: (options) =>
          new NodeRoomPeer({
            ...options,
            bindAddress: getBindAddress(config),
            onPacket: (packet, trackIndex) => this.reorderBuffer.addPacket(trackIndex, packet),
          }),
      },
      onUnexpectedError: (error) => logger.error({ err: error }, 'Unexpected error in a room'),
    };
  }

  private async fetchRoomAccess(): Promise<RoomAccess> {
    const access = this.initialAccess;
    this.initialAccess = null;
    return access ?? this.context.serverApi.fetchRoomAccess(this.session.sessionId);
  }

  private handleDisconnect(): void {
    this.context.logger.debug({ sessionId: this.session.sessionId }, 'Room connection lost');
    this.startTimeout(CALL_RECONNECT_TIMEOUT_MS);
    this.reorderBuffer.clear();
    this.listeners.onDisconnect();
  }

  private startTimeout(timeoutMs: number): void {
    const clock = this.context.clocks.signalling;
    this.cancelTimeout ??= clock.startTimer(timeoutMs, () => this.listeners.onTimeout());
  }

  private stopTimeout(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
