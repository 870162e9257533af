import type { Session } from '@all-one/client';
import { isForeground, subscribeToForeground } from '../../platform/foreground';
import type { SoundName } from '../../platform/sounds';
import { subscribeToEvents } from '../../session/subscribe-to-events';
import { CallAudioPlayer, type AudioServices, type AudioState } from './call-audio-player';
import { getCallEnding } from './call-ending';
import { getCallStatus, type CallStatus } from './call-status';

const STATUS_SOUNDS: Partial<Record<CallStatus, SoundName>> = {
  ringing: 'ringback',
  reconnecting: 'reconnecting',
};

/** Claims the audio session and plays the tones of `session`'s calls. Returns the cleanup. */
export function startCallAudio(session: Session, services: AudioServices): () => void {
  const player = new CallAudioPlayer(services);
  const updatePlayer = (): void => player.setState(getAudioState(session));
  const unsubscribeFromCalls = subscribeToEvents(session, ['currentCallChanged'], updatePlayer);
  const unsubscribeFromForeground = subscribeToForeground(updatePlayer);
  updatePlayer();
  return () => {
    unsubscribeFromCalls();
    unsubscribeFromForeground();
    player.setState({});
  };
}

function getAudioState({ calls, userId }: Session): AudioState {
  // In the background, the call's notification rings.
  if (calls.getIncomingCall()) {
    return isForeground() ? { use: 'ringtone', soundName: 'ringtone' } : {};
  }

  const currentCall = calls.getCurrentCall();
  if (!currentCall) return {};
  if (!currentCall.endReason) {
    return { use: 'call', soundName: STATUS_SOUNDS[getCallStatus(currentCall, userId)] };
  }
  const { kind } = getCallEnding(currentCall.endReason);
  return { use: 'call', soundName: kind === 'normal' ? 'callEnded' : 'busy', isEndTone: true };
}
