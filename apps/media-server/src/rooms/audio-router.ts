import type { AudioPacket } from '@all-one/node-media';
import type { RoomCommand, RoomParticipant } from '@all-one/protocol';
import type { Participant } from './participant';

/** Selects the receivers of each packet in one room, among its connected participants. */
export interface AudioRouter {
  addParticipant(participant: Participant): void;
  removeParticipant(participant: Participant): void;
  handlePacket(sender: Participant, packet: AudioPacket): void;
  /** Ignores the commands of the other room mode. */
  handleCommand(sender: Participant, command: RoomCommand): void;
  describeParticipant(participant: Participant): RoomParticipant;
  getActiveSpeaker(): Participant | null;
}
