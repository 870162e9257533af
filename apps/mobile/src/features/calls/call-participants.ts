import type { CurrentCall } from '@all-one/client';
import type { CallParticipant, RoomParticipant } from '@all-one/protocol';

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

/** Lists the statuses of everyone except this device. */
export function listPeerStatuses(
  currentCall: CurrentCall,
  currentUserId: string,
): ParticipantStatus[] {
  if (currentCall.call?.source === 'sip') {
    // The endpoint is in the room from the first ring, and can belong to the current user.
    const endpoint = currentCall.roomParticipants.find(({ sipEndpointLabel }) => sipEndpointLabel);
    return [endpoint ? getRoomStatus(endpoint) : 'reconnecting'];
  }
  return listParticipants(currentCall, currentUserId)
    .filter(({ userId }) => userId !== currentUserId)
    .map(({ status }) => status);
}

function getRoomStatus({ isInterrupted, isMuted, isSpeaking }: RoomParticipant): ParticipantStatus {
  if (isInterrupted) return 'reconnecting';
  if (isMuted) return 'muted';
  return isSpeaking ? 'speaking' : 'silent';
}

function getOtherStatus(
  { roomParticipants, enteredUserIds }: CurrentCall,
  { userId, state }: CallParticipant,
): ParticipantStatus {
  if (state === 'ringing') return 'ringing';
  const roomParticipant = roomParticipants.find((participant) => participant.userId === userId);
  if (roomParticipant) return getRoomStatus(roomParticipant);
  return enteredUserIds.includes(userId) ? 'reconnecting' : 'connecting';
}

function getOwnStatus(
  { isMuted, roomParticipants }: CurrentCall,
  userId: string,
): ParticipantStatus {
  if (isMuted) return 'muted';
  const roomParticipant = roomParticipants.find((participant) => participant.userId === userId);
  return roomParticipant?.isSpeaking ? 'speaking' : 'silent';
}
