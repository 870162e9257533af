import { parseJson } from '@all-one/common';
import type { AudioPacket } from '@all-one/node-media';
import { convertToApiError, type Logger } from '@all-one/node-service';
import {
  ApiError,
  joinRoomFrameSchema,
  ROOM_CONNECT_TIMEOUT_MS,
  ROOM_HEARTBEAT_INTERVAL_MS,
  roomCommandSchema,
  type RoomTokenClaims,
  TRACK_COUNT_BY_ROOM_MODE,
} from '@all-one/protocol';
import type { WebSocket } from 'ws';
import type { Config } from '../config';
import type { OverloadDetector } from '../overload-detector';
import { parseOffer } from '../webrtc/offer';
import { PeerTransport } from '../webrtc/peer-transport';
import { Participant, sendFrame } from './participant';
import type { Room } from './room';
import type { RoomRegistry } from './room-registry';

const MAX_MISSED_PONG_COUNT = 3;
// A client sends a few commands, and 50 or 100 packets a second.
export const MAX_COMMANDS_PER_HEARTBEAT = 100;
const MAX_PACKETS_PER_HEARTBEAT = 1000;

export interface SignallingDependencies {
  config: Config;
  logger: Logger;
  rooms: RoomRegistry;
  overloadDetector: OverloadDetector;
  verifyRoomToken(token: string): Promise<RoomTokenClaims>;
}

/** One client's socket, from its join frame to its end. A failure ends only this session. */
export class SignallingSession {
  private transport: PeerTransport | null = null;
  private membership: { room: Room; participant: Participant } | null = null;
  private isClosed = false;
  private missedPongCount = 0;
  private commandCount = 0;
  private packetCount = 0;
  private readonly connectTimer = setTimeout(() => this.close(), ROOM_CONNECT_TIMEOUT_MS);
  private readonly heartbeatTimer = setInterval(
    () => this.sendHeartbeat(),
    ROOM_HEARTBEAT_INTERVAL_MS,
  );

  constructor(
    private readonly socket: WebSocket,
    private readonly dependencies: SignallingDependencies,
  ) {}

  start(): void {
    const { socket } = this;
    socket.on('pong', () => (this.missedPongCount = 0));
    socket.on('error', () => this.close());
    socket.on('close', () => this.close());
    socket.once('message', (joinData: Buffer) => {
      socket.on('message', (data: Buffer) => this.handleCommand(data.toString()));
      this.joinRoom(joinData.toString()).catch((error: unknown) => {
        this.close(convertToApiError(error, this.dependencies.logger));
      });
    });
  }

  private async joinRoom(text: string): Promise<void> {
    const frame = parseJson(joinRoomFrameSchema, text);
    if (!frame) throw new ApiError('invalid_request', 'Expected type=join, token and offerSdp');
    const claims = await this.dependencies.verifyRoomToken(frame.token);
    const offer = parseOffer(frame.offerSdp, TRACK_COUNT_BY_ROOM_MODE[claims.room.mode]);
    if (this.isClosed) return;

    const { config, overloadDetector, rooms } = this.dependencies;
    this.transport = new PeerTransport(config, overloadDetector, {
      onConnect: () => this.handleConnect(),
      onPacket: (packet) => this.handlePacket(packet),
      onDisconnect: () => this.close(),
    });
    const room = rooms.findOrCreateRoom(claims.room);
    const participant = new Participant(claims, this.socket, this.transport, (error) =>
      this.close(error),
    );
    this.membership = { room, participant };
    await room.admitParticipant(participant);
    if (this.isClosed) return;

    const answerSdp = await this.transport.acceptOffer(offer, room.shouldRequestDtx());
    participant.sendFrame({ type: 'answer', answerSdp });
  }

  private handleConnect(): void {
    clearTimeout(this.connectTimer);
    if (!this.isClosed) this.membership?.room.connectParticipant(this.membership.participant);
  }

  private handlePacket(packet: AudioPacket): void {
    if (!this.membership?.participant.isConnected) return;
    if (++this.packetCount > MAX_PACKETS_PER_HEARTBEAT) return;
    this.membership.room.router.handlePacket(this.membership.participant, packet);
  }

  private handleCommand(text: string): void {
    const command = parseJson(roomCommandSchema, text);
    if (!command || !this.membership?.participant.isConnected) {
      const message = 'Expected a room command, after the first participants frame';
      return this.close(new ApiError('invalid_request', message));
    }
    if (++this.commandCount > MAX_COMMANDS_PER_HEARTBEAT) {
      const message = `The limit is ${MAX_COMMANDS_PER_HEARTBEAT} commands in ${ROOM_HEARTBEAT_INTERVAL_MS} ms`;
      return this.close(new ApiError('rate_limited', message));
    }
    this.membership.room.router.handleCommand(this.membership.participant, command);
  }

  private sendHeartbeat(): void {
    if (++this.missedPongCount > MAX_MISSED_PONG_COUNT) return this.socket.terminate();
    this.commandCount = 0;
    this.packetCount = 0;
    this.socket.ping();
    sendFrame(this.socket, { type: 'heartbeat' });
  }

  private close(error?: ApiError): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.connectTimer);
    clearInterval(this.heartbeatTimer);
    if (error) sendFrame(this.socket, { type: 'error', ...error.toBody() });
    this.socket.close();
    this.membership?.room.removeParticipant(this.membership.participant);
    this.transport?.close();
  }
}
