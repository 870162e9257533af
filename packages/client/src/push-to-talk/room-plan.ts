import type { AudioDirection } from '@all-one/room-client';

/** Every id is a conversation's. */
export interface ListeningState {
  isInCall: boolean;
  /** Null in the background. */
  openId: string | null;
  /** Where another user is transmitting, earliest first. */
  transmittingIds: string[];
  /** Where this device last sent or played audio, until the idle timeout. */
  lastActiveId: string | null;
  /** The conversations for which `canAutoplay` is true. */
  autoplayIds: string[];
  /** Where the user has silenced the current transmission. */
  silencedId: string | null;
  hold: { conversationId: string; hasSpeakerLock: boolean } | null;
}

export interface RoomPlan {
  /** The conversation whose speaker is played, unless silenced. */
  selectedId: string | null;
  /** The rooms to be in. */
  directions: Map<string, AudioDirection>;
}

interface AutoplayConditions {
  isAccepted: boolean;
  isMuted: boolean;
  isForeground: boolean;
  hasBackgroundListening: boolean;
}

/** Whether a conversation plays live while it is not on screen. */
export function canAutoplay(conditions: AutoplayConditions): boolean {
  const { isAccepted, isMuted, isForeground, hasBackgroundListening } = conditions;
  return isAccepted && !isMuted && (isForeground || hasBackgroundListening);
}

/** At most one room has audio. The open conversation's stays joined, so that a press is instant. */
export function planRooms(state: ListeningState): RoomPlan {
  const { openId, transmittingIds, lastActiveId, hold } = state;
  const directions = new Map<string, AudioDirection>();
  if (state.isInCall) return { selectedId: null, directions };
  if (openId) directions.set(openId, 'inactive');

  if (hold) {
    const idleDirection = hold.conversationId === lastActiveId ? 'recvonly' : 'inactive';
    directions.set(hold.conversationId, hold.hasSpeakerLock ? 'sendrecv' : idleDirection);
    return { selectedId: null, directions };
  }

  const isPlayable = (id: string): boolean => id === openId || state.autoplayIds.includes(id);
  const selectedId =
    transmittingIds.find((id) => id === openId) ?? transmittingIds.find(isPlayable) ?? null;
  const audibleId = selectedId ?? lastActiveId;
  if (audibleId && isPlayable(audibleId) && audibleId !== state.silencedId) {
    directions.set(audibleId, 'recvonly');
  }
  return { selectedId, directions };
}
