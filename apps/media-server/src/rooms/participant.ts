import type { AudioPacket } from '@all-one/node-media';
import type {
  ApiError,
  AudioSource,
  ParticipantIdentity,
  RoomGrant,
  RoomParticipant,
  RoomServerFrame,
} from '@all-one/protocol';
import type { WebSocket } from 'ws';
import type { PeerTransport } from '../webrtc/peer-transport';

export function sendFrame(socket: WebSocket, frame: RoomServerFrame): void {
  socket.send(JSON.stringify(frame));
}

export function getAudioSource({ userId, sipEndpointLabel }: Participant): AudioSource {
  return { userId, sipEndpointLabel };
}

/** One client in a room. */
export class Participant implements ParticipantIdentity {
  readonly participantId: string;
  readonly userId: string;
  readonly sipEndpointLabel?: string;
  /** Null until the server has admitted the participant. */
  grant: RoomGrant | null = null;
  isConnected = false;
  private sentParticipantsJson = '';

  /** `disconnect` closes the socket and the transport, and removes the participant from its room. */
  constructor(
    identity: ParticipantIdentity,
    private readonly socket: WebSocket,
    private readonly transport: PeerTransport,
    readonly disconnect: (error?: ApiError) => void,
  ) {
    this.participantId = identity.participantId;
    this.userId = identity.userId;
    this.sipEndpointLabel = identity.sipEndpointLabel;
  }

  /** Whether this participant may receive the audio and the state of `sender`. */
  canReceiveFrom(sender: Participant): boolean {
    return this.grant !== null && !this.grant.blockedUserIds.includes(sender.userId);
  }

  sendPacket(trackIndex: number, sourceKey: object, packet: AudioPacket): void {
    if (this.isConnected) this.transport.sendPacket(trackIndex, sourceKey, packet);
  }

  sendFrame(frame: RoomServerFrame): void {
    sendFrame(this.socket, frame);
  }

  sendParticipantsIfChanged(participants: RoomParticipant[]): void {
    const json = JSON.stringify(participants);
    if (json === this.sentParticipantsJson) return;
    this.sentParticipantsJson = json;
    this.sendFrame({ type: 'participants', participants });
  }
}
