import type { CurrentCall } from '@all-one/client';
import type { CallParticipant } from '@all-one/protocol';

export type ParticipantStatus =
  'ringing' | 'connecting' | 'reconnecting' | 'muted' | 'speaking' | 'silent';

export interface Participant {
  userId: string;
  status: ParticipantStatus;
}

/** Lists those who have joined or are being rung, with the current user last. */
export function listParticipants(currentCall: CurrentCall, currentUserId: string): Participant[] {
  const otherParticipants = (currentCall.call?.participants ?? [])
    .filter(({ userId }) => userId !== currentUserId)
    .filter(({ state }) => state === 'joined' || state === 'ringing')
    .map((participant) => ({
      userId: participant.userId,
      status: getOtherStatus(currentCall, participant),
    }));
  return [
    ...otherParticipants,
    { userId: currentUserId, status: getOwnStatus(currentCall, currentUserId) },
  ];
}

function getOtherStatus(
  { roomParticipants, enteredUserIds }: CurrentCall,
  { userId, state }: CallParticipant,
): ParticipantStatus {
  if (state === 'ringing') return 'ringing';
  const roomParticipant = roomParticipants.find((participant) => participant.userId === userId);
  if (!roomParticipant) return enteredUserIds.includes(userId) ? 'reconnecting' : 'connecting';
  if (roomParticipant.isInterrupted) return 'reconnecting';
  if (roomParticipant.isMuted) return 'muted';
  return roomParticipant.isSpeaking ? 'speaking' : 'silent';
}

function getOwnStatus(
  { isMuted, roomParticipants }: CurrentCall,
  userId: string,
): ParticipantStatus {
  if (isMuted) return 'muted';
  const roomParticipant = roomParticipants.find((participant) => participant.userId === userId);
  return roomParticipant?.isSpeaking ? 'speaking' : 'silent';
}
