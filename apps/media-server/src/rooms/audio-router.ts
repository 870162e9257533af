import type { AudioPacket } from '@all-one/node-media';
import type { RoomCommand, RoomParticipant } from '@all-one/protocol';
import type { Participant } from './participant';

/** Decides who hears whom in one room. It sees only admitted and connected participants. */
export interface AudioRouter {
  addParticipant(participant: Participant): void;
  removeParticipant(participant: Participant): void;
  handlePacket(source: Participant, packet: AudioPacket): void;
  /** Ignores the commands of the other room mode. */
  handleCommand(source: Participant, command: RoomCommand): void;
  describeParticipant(participant: Participant): RoomParticipant;
  getActiveSpeaker(): Participant | null;
}
