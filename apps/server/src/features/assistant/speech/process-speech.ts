import { createWorkerPool } from '../../../infrastructure/worker-pool';
import type { AudioSummary } from '../../attachments/voice/pcm-audio';
import { normalizeSpeechText } from './normalize-speech-text';

const workerPool = createWorkerPool(new URL('./speech-worker.js', import.meta.url));

/** Reads `text` aloud in English, in a worker thread. Returns 16-bit mono PCM at 16 kHz. */
export async function synthesizeSpeech(text: string): Promise<Buffer> {
  const pcm = await workerPool.run(normalizeSpeechText(text), { name: 'runFlite' });
  return Buffer.from(pcm as Uint8Array);
}

/** Decodes `mp3` in a worker thread, for its duration and waveform. */
export function measureSpeech(mp3: Buffer): Promise<AudioSummary> {
  return workerPool.run(mp3, { name: 'summarizeMp3' }) as Promise<AudioSummary>;
}
