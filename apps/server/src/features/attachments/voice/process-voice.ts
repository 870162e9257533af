import { ApiError, MAX_TRANSMISSION_DURATION_MS, MINUTE_MS } from '@all-one/protocol';
import { Piscina } from 'piscina';
import type { EncodedVoice, VoiceSource } from './encode-voice';

// Idle threads do not keep the process alive, so the pool needs no shutdown.
const workerPool = new Piscina<VoiceSource, EncodedVoice | null>({
  filename: new URL('./voice-worker.js', import.meta.url).href,
  name: 'encodeVoice',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * MINUTE_MS,
});

/** Encodes audio as AAC in M4A, in a worker thread. */
export async function processVoice(source: VoiceSource): Promise<EncodedVoice> {
  const encodedVoice = await workerPool.run(source);
  if (encodedVoice) return encodedVoice;
  throw new ApiError(
    'invalid_audio',
    `Expected intact audio with format=${source.format} of at most ${MAX_TRANSMISSION_DURATION_MS} ms`,
  );
}
