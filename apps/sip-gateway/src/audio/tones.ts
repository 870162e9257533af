import { SECOND_MS } from '@all-one/protocol';
import { PCM_SAMPLE_RATE_HZ } from './codecs';

const AMPLITUDE = 6000;
export const READY_TONE_HZ = 900;
/** The busy tone of ITU-T E.180. */
export const BUSY_TONE_HZ = 425;
export const RELEASE_TONE_HZ = 600;

export function generateTone(frequencyHz: number, durationMs: number): Int16Array {
  return Int16Array.from(
    { length: (PCM_SAMPLE_RATE_HZ * durationMs) / SECOND_MS },
    (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / PCM_SAMPLE_RATE_HZ),
  );
}

/** Each pulse is followed by a silence of the same length. */
function generatePulses(frequencyHz: number, pulseMs: number, pulseCount: number): Int16Array {
  const pulse = generateTone(frequencyHz, pulseMs);
  const samples = new Int16Array(2 * pulse.length * pulseCount);
  for (let index = 0; index < pulseCount; index++) samples.set(pulse, 2 * pulse.length * index);
  return samples;
}

export const READY_TONE = generateTone(READY_TONE_HZ, 200);
export const BUSY_TONE = generatePulses(BUSY_TONE_HZ, 200, 3);
export const RELEASE_TONE = generatePulses(RELEASE_TONE_HZ, 120, 2);
