import { coalesceRuns, getBackoffDelayMs } from '@all-one/common';
import { roomAccessSchema, type RoomEvent, type RoomParticipant } from '@all-one/protocol';
import type { AudioDirection, RoomLink } from '@all-one/room-client';
import { createRoomLink } from '../rooms/create-room-link';
import { runInBackground, type SessionContext } from '../session-context';

export type TransmissionEvent =
  Exclude<RoomEvent, { type: 'participants' }> | { type: 'disconnected' };

/** This device's presence in one conversation's room. */
export class PushToTalkRoom {
  readonly link: RoomLink;
  /** Set while this device requests or holds the speaker lock. */
  onTransmissionEvent: ((event: TransmissionEvent) => void) | null = null;
  private otherParticipants: RoomParticipant[] = [];
  private appliedDirection: AudioDirection | null = null;

  constructor(
    private readonly context: SessionContext,
    conversationId: string,
    private direction: AudioDirection,
    private readonly onParticipantsChange: () => void,
  ) {
    const path = `/v1/conversations/${conversationId}/room`;
    this.link = createRoomLink(context, {
      fetchRoomAccess: () => context.api.fetchJson(roomAccessSchema, { method: 'POST', path }),
      preparePeer: (peer) => peer.setDirection(this.direction),
      getRetryDelayMs: getBackoffDelayMs,
      onEvent: (event) => this.handleEvent(event),
      onConnect: () => runInBackground(context, this.applyDirection()),
      onDisconnect: () => this.handleDisconnect(),
      onRefusal: () => this.handleDisconnect(),
    });
  }

  findSpeaker(): RoomParticipant | null {
    return this.otherParticipants.find(({ isSpeaking }) => isSpeaking) ?? null;
  }

  listSipEndpointLabels(): string[] {
    return this.otherParticipants.flatMap(({ sipEndpointLabel }) => sipEndpointLabel ?? []);
  }

  /** A user's devices count as one listener, and each SIP endpoint as another. */
  countListeners(): number {
    const devices = this.otherParticipants.filter(({ sipEndpointLabel }) => !sipEndpointLabel);
    return new Set(devices.map(({ userId }) => userId)).size + this.listSipEndpointLabels().length;
  }

  setDirection(direction: AudioDirection): Promise<void> {
    this.direction = direction;
    return this.applyDirection();
  }

  private readonly applyDirection = coalesceRuns(async () => {
    const { direction } = this;
    const connection = this.link.findOpenConnection();
    if (!connection || direction === this.appliedDirection) return;
    this.appliedDirection = direction;
    await connection.peer.setDirection(direction);
    // Starting playback takes time, so the media server buffers the audio until this command.
    connection.sendCommand({ type: 'listen', isListening: direction !== 'inactive' });
  });

  private handleEvent(event: RoomEvent): void {
    if (event.type !== 'participants') return this.onTransmissionEvent?.(event);
    const { userId } = this.context;
    this.otherParticipants = event.participants.filter(
      (item) => item.userId !== userId || item.sipEndpointLabel !== undefined,
    );
    this.onParticipantsChange();
  }

  private handleDisconnect(): void {
    this.appliedDirection = null;
    this.onTransmissionEvent?.({ type: 'disconnected' });
    this.handleEvent({ type: 'participants', participants: [] });
  }
}
