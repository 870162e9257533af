import type { AudioPacket } from '@all-one/node-media';
import type { RoomCommand, RoomParticipant } from '@all-one/protocol';
import type { AudioRouter } from '../rooms/audio-router';
import { getAudioSource, type Participant } from '../rooms/participant';
import { ListenerStream } from './listener-stream';
import type { RecordingSpool } from './recording-spool';
import { Transmission } from './transmission';

/** Owns a conversation's speaker lock. Only its holder is forwarded and recorded. */
export class PushToTalkRouter implements AudioRouter {
  private readonly streams = new Map<Participant, ListenerStream>();
  private transmission: Transmission | null = null;

  constructor(
    private readonly conversationId: string,
    private readonly spool: RecordingSpool,
    private readonly onSpeakerChange: () => void,
  ) {}

  addParticipant(participant: Participant): void {
    const stream = new ListenerStream(participant);
    this.streams.set(participant, stream);
    if (this.transmission) stream.startTransmission(this.transmission);
  }

  removeParticipant(participant: Participant): void {
    this.removeStream(participant);
    if (this.transmission?.speaker === participant) this.transmission.end('speaker_lost');
  }

  handlePacket(sender: Participant, packet: AudioPacket): void {
    const { transmission } = this;
    if (transmission?.speaker !== sender) return;
    const receivedPacket = transmission.addPacket(packet);
    if (!receivedPacket) return;
    for (const stream of this.streams.values()) stream.schedulePacket(transmission, receivedPacket);
  }

  handleCommand(sender: Participant, command: RoomCommand): void {
    if (command.type === 'listen') this.setListening(sender, command.isListening);
    if (command.type === 'transmission.start') this.acquireSpeakerLock(sender, command);
    if (command.type === 'transmission.stop') {
      this.releaseSpeakerLock(sender, command.messageId, command.isDiscarded);
    }
  }

  describeParticipant(participant: Participant): RoomParticipant {
    const isSpeaking = this.transmission?.speaker === participant;
    return { ...getAudioSource(participant), isSpeaking, isMuted: false, isInterrupted: false };
  }

  getActiveSpeaker(): Participant | null {
    return this.transmission?.speaker ?? null;
  }

  private setListening(participant: Participant, isListening: boolean): void {
    if (!isListening) this.removeStream(participant);
    else if (!this.streams.has(participant)) this.addParticipant(participant);
  }

  private removeStream(participant: Participant): void {
    this.streams.get(participant)?.stop();
    this.streams.delete(participant);
  }

  private acquireSpeakerLock(
    speaker: Participant,
    { messageId, ttlSeconds, replyToId }: Extract<RoomCommand, { type: 'transmission.start' }>,
  ): void {
    // A speaker who presses again at once must not be refused by their own release tail.
    if (this.transmission?.speaker === speaker && this.transmission.isReleased) {
      this.transmission.end('released');
    }
    if (this.transmission) return speaker.sendFrame({ type: 'transmission.denied', messageId });

    const { conversationId } = this;
    const recording = this.spool.startRecording({
      conversationId,
      senderId: speaker.userId,
      sipEndpointLabel: speaker.sipEndpointLabel,
      messageId,
      ttlSeconds,
      replyToId,
    });
    this.transmission = new Transmission(speaker, messageId, recording, (transmission) =>
      this.handleTransmissionEnd(transmission),
    );
    for (const stream of this.streams.values()) stream.startTransmission(this.transmission);
    speaker.sendFrame({ type: 'transmission.granted', messageId });
    this.onSpeakerChange();
  }

  private releaseSpeakerLock(speaker: Participant, messageId: string, isDiscarded: boolean): void {
    const { transmission } = this;
    if (transmission?.speaker !== speaker || transmission.messageId !== messageId) return;
    if (isDiscarded) transmission.end('discarded');
    else transmission.release();
  }

  private handleTransmissionEnd({ recording, isDiscarded, packets }: Transmission): void {
    this.spool.finishRecording(recording, !isDiscarded && packets.length > 0);
    this.transmission = null;
    this.onSpeakerChange();
  }
}
