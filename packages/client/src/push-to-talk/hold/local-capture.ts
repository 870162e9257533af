import { computePeaks } from '@all-one/protocol';
import type { AudioChunk } from '../../audio/audio-devices';
import type { SessionContext } from '../../session-context';
import type { VoiceOutbox } from '../voice-outbox';
import type { Capture, HoldTarget } from './capture';
import { encodeWav } from './encode-wav';
import type { HoldRefusal } from './hold-outcome';

/** Records on this device, for the outbox. */
export async function startLocalCapture(
  { platform }: SessionContext,
  voiceOutbox: VoiceOutbox,
  target: HoldTarget,
  onInterrupt: () => void,
): Promise<Capture | HoldRefusal> {
  const claim = platform.audioSession.claimAudio('recording', onInterrupt);
  if (!claim) return 'audio_busy';

  const chunks: AudioChunk[] = [];
  const stopRecording = await claim.ready
    .then(() => platform.audioRecorder.startRecording((chunk) => chunks.push(chunk)))
    .catch((error: unknown) => {
      claim.release();
      throw error;
    });
  const closeMicrophone = (): void => {
    stopRecording?.();
    claim.release();
  };
  if (!stopRecording) {
    closeMicrophone();
    return 'microphone_denied';
  }

  return {
    mode: 'local',
    getLevel: () => Promise.resolve(computePeaks(chunks.at(-1)?.samples ?? [], 1)[0] ?? 0),
    countListeners: () => 0,
    save(summary) {
      closeMicrophone();
      return voiceOutbox.enqueueRecording(target, summary, encodeWav(chunks));
    },
    discard: closeMicrophone,
  };
}
