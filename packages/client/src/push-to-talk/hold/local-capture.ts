import { computePeaks } from '@all-one/protocol';
import type { AudioChunk, StopRecording } from '../../audio/audio-devices';
import type { SessionContext } from '../../session-context';
import type { VoiceOutbox } from '../voice-outbox';
import type { Capture, HoldTarget } from './capture';
import { encodeWav } from './encode-wav';
import { getMaxHoldDurationMs, type HoldRefusal } from './hold-outcome';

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
  let stopRecording: StopRecording | null = null;
  try {
    if (!(await claim.ready)) return 'audio_busy';
    stopRecording = await platform.audioRecorder.startRecording((chunk) => chunks.push(chunk));
    if (!stopRecording) return 'microphone_denied';
  } finally {
    if (!stopRecording) claim.release();
  }
  const closeMicrophone = (): void => {
    stopRecording();
    claim.release();
  };

  return {
    mode: 'local',
    getLevel: () => Promise.resolve(computePeaks(chunks.at(-1)?.samples ?? [], 1)[0] ?? 0),
    countListeners: () => 0,
    save(summary) {
      closeMicrophone();
      const wavFile = encodeWav(chunks, getMaxHoldDurationMs(target));
      return voiceOutbox.enqueueRecording(target, summary, wavFile);
    },
    discard: closeMicrophone,
  };
}
