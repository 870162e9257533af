import type { AudioChunk, StopRecording } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { parameters } from '../parameters';
import { getAudioContext } from './loudspeaker';

const CHUNK_INTERVAL_MS = 50;

/** Delivers synthesized speech in real time, followed by silence. */
export async function recordPhrase(
  phrase: string,
  onChunk: (chunk: AudioChunk) => void,
): Promise<StopRecording> {
  const query = new URLSearchParams({ phrase });
  const response = await fetch(`${parameters.controlUrl}/alexa/speech?${query}`);
  const speech = await getAudioContext().decodeAudioData(await response.arrayBuffer());
  const startTimeMs = performance.now();
  let offset = 0;

  function emitChunk(): void {
    const elapsedSeconds = (performance.now() - startTimeMs) / SECOND_MS;
    const samples = new Float32Array(Math.floor(elapsedSeconds * speech.sampleRate) - offset);
    speech.copyFromChannel(samples, 0, offset);
    offset += samples.length;
    onChunk({ samples, sampleRateHz: speech.sampleRate });
  }

  const timer = setInterval(emitChunk, CHUNK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    emitChunk();
  };
}
