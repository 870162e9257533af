import { ApiError } from '@all-one/protocol';
import { createWorkerPool } from '../../../infrastructure/worker-pool';
import type { EncodedVoice } from './encode-voice';
import { getMaxDurationMs, type VoiceSource } from './voice-source';

const workerPool = createWorkerPool<VoiceSource, EncodedVoice | null>(
  new URL('./voice-worker.js', import.meta.url),
);

/** Encodes audio as AAC in M4A, in a worker thread. */
export async function processVoice(source: VoiceSource): Promise<EncodedVoice> {
  const encodedVoice = await workerPool.run(source, { name: 'encodeVoice' });
  if (encodedVoice) return encodedVoice;
  throw new ApiError(
    'invalid_audio',
    `Expected intact audio with format=${source.format} of at most ${getMaxDurationMs(source)} ms`,
  );
}
