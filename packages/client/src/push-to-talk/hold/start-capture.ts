import type { CancelTimer } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import type { SessionContext } from '../../session-context';
import type { LiveAudio } from '../live-audio';
import type { VoiceOutbox } from '../voice-outbox';
import type { Capture, HoldTarget } from './capture';
import type { HoldEndReason, HoldRefusal } from './hold-outcome';
import { LiveCapture } from './live-capture';
import { startLocalCapture } from './local-capture';

/** A hold waits this long for its room, and again for the speaker lock, before it records locally. */
export const LIVE_START_TIMEOUT_MS = 2 * SECOND_MS;

export interface CaptureDependencies {
  context: SessionContext;
  liveAudio: LiveAudio;
  voiceOutbox: VoiceOutbox;
}

export interface CaptureRequest {
  target: HoldTarget;
  /** Resolves when the hold ends, which can be before the capture has started. */
  holdEnded: Promise<unknown>;
  hasHoldEnded: () => boolean;
  onEnd: (reason: HoldEndReason) => void;
}

/** Resolves with null if the timeout or the end of the hold comes before `result`. */
function waitWithStartTimeout<Result>(
  { clock }: SessionContext,
  { holdEnded }: CaptureRequest,
  result: Promise<Result>,
): Promise<Result | null> {
  let cancelTimeout: CancelTimer;
  const timeout = new Promise<null>((resolve) => {
    cancelTimeout = clock.startTimer(LIVE_START_TIMEOUT_MS, () => resolve(null));
  });
  return Promise.race([result, timeout, holdEnded.then(() => null)]).finally(() => cancelTimeout());
}

/** Resolves with null if the room cannot be reached. */
async function startLiveCapture(
  { context, liveAudio, voiceOutbox }: CaptureDependencies,
  request: CaptureRequest,
): Promise<Capture | HoldRefusal | null> {
  const { target, hasHoldEnded, onEnd } = request;
  const { conversationId } = target;
  if (target.isAssistantRequest) return null;
  await liveAudio.setHold({ conversationId, hasSpeakerLock: false });
  const room = liveAudio.rooms.findRoom(conversationId);
  const connection =
    room && (await waitWithStartTimeout(context, request, room.link.waitForConnection()));
  if (!room || !connection) return null;

  const microphone = await context.platform.webRtc.openMicrophone();
  if (!microphone) return 'microphone_denied';
  const capture = new LiveCapture(context, {
    room,
    connection,
    microphone,
    voiceOutbox,
    target,
    onEnd,
  });
  let isStarted = false;
  try {
    // The permission prompt ends the hold, and the lock must not be requested then.
    if (hasHoldEnded()) return null;
    const lockResult = await waitWithStartTimeout(context, request, capture.acquireSpeakerLock());
    if (lockResult !== 'granted') return lockResult === 'denied' ? 'speaker_busy' : null;

    await connection.peer.setMicrophone(microphone);
    await liveAudio.setHold({ conversationId, hasSpeakerLock: true });
    isStarted = liveAudio.rooms.hasAudioSession();
    return isStarted ? capture : 'audio_busy';
  } finally {
    if (!isStarted) capture.discard();
  }
}

/** Transmits live if the room can be reached, and otherwise records on this device. */
export async function startCapture(
  dependencies: CaptureDependencies,
  request: CaptureRequest,
): Promise<Capture | HoldRefusal> {
  const liveResult = await startLiveCapture(dependencies, request);
  if (liveResult) return liveResult;
  if (request.hasHoldEnded()) return 'too_short';
  const { context, voiceOutbox } = dependencies;
  const onInterrupt = (): void => request.onEnd('interrupted');
  return startLocalCapture(context, voiceOutbox, request.target, onInterrupt);
}
