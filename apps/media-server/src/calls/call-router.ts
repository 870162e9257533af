import type { AudioPacket } from '@all-one/node-media';
import {
  type RoomCommand,
  type RoomParticipant,
  TRACK_COUNT_BY_ROOM_MODE,
} from '@all-one/protocol';
import type { AudioRouter } from '../rooms/audio-router';
import { getAudioSource, type Participant } from '../rooms/participant';
import { CallSource } from './call-source';

interface CallMember {
  source: CallSource;
  /** The participant whose audio each of this member's tracks carries. Null marks a free track. */
  senderByTrackIndex: (Participant | null)[];
}

function replaceSender(
  { senderByTrackIndex }: CallMember,
  previous: Participant | null,
  next: Participant | null,
): void {
  const trackIndex = senderByTrackIndex.indexOf(previous);
  if (trackIndex >= 0) senderByTrackIndex[trackIndex] = next;
}

/** Forwards each participant's audio to all others, on tracks that were negotiated at the join. */
export class CallRouter implements AudioRouter {
  private readonly members = new Map<Participant, CallMember>();

  constructor(private readonly onParticipantChange: () => void) {}

  addParticipant(participant: Participant): void {
    const member: CallMember = {
      source: new CallSource(this.onParticipantChange),
      senderByTrackIndex: Array.from({ length: TRACK_COUNT_BY_ROOM_MODE.call }, () => null),
    };
    for (const [otherParticipant, otherMember] of this.members) {
      replaceSender(member, null, otherParticipant);
      replaceSender(otherMember, null, participant);
    }
    this.members.set(participant, member);
  }

  removeParticipant(participant: Participant): void {
    this.members.get(participant)?.source.stop();
    this.members.delete(participant);
    for (const member of this.members.values()) replaceSender(member, participant, null);
  }

  handlePacket(sender: Participant, packet: AudioPacket): void {
    const source = this.getSource(sender);
    source.recordPacket(packet);
    if (source.isMuted) return;
    for (const [receiver, { senderByTrackIndex }] of this.members) {
      const trackIndex = senderByTrackIndex.indexOf(sender);
      if (trackIndex >= 0 && receiver.canReceiveFrom(sender)) {
        receiver.sendPacket(trackIndex, source.sourceKey, packet);
      }
    }
  }

  handleCommand(sender: Participant, command: RoomCommand): void {
    if (command.type === 'mute') this.getSource(sender).setMuted(command.isMuted);
  }

  describeParticipant(participant: Participant): RoomParticipant {
    const { isMuted, isSpeaking, isInterrupted } = this.getSource(participant);
    return { ...getAudioSource(participant), isMuted, isSpeaking, isInterrupted };
  }

  getActiveSpeaker(): null {
    return null;
  }

  private getSource(participant: Participant): CallSource {
    const member = this.members.get(participant);
    if (!member) throw new Error(`participantId=${participant.participantId} is not in the call`);
    return member.source;
  }
}
