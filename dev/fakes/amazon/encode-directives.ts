import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@all-one/protocol';
import { createMp3Encoder } from 'wasm-media-encoders';
import { SAMPLE_RATE_HZ, synthesizeSamples } from './speech-samples';

const BOUNDARY = '------abcde123';
const MP3_SAMPLE_RATE_HZ = 24_000;
const MP3_KILOBITS_PER_SECOND = 48;

/** As Amazon sends it, with a parameter that is not quoted. */
export const MULTIPART_HEADERS = {
  'content-type': `multipart/related; boundary=${BOUNDARY}; type=application/json`,
};
export const MULTIPART_START = `\r\n--${BOUNDARY}`;
export const MULTIPART_END = '--\r\n';

/** A part ends with the next boundary, so that a reader need not wait for the next part. */
function encodePart(headerLines: string[], content: Buffer): Buffer {
  const header = ['', ...headerLines, '', ''].join('\r\n');
  return Buffer.concat([Buffer.from(header), content, Buffer.from(MULTIPART_START)]);
}

export function encodeDirective(header: Record<string, string>, payload: object = {}): Buffer {
  const directive = { header: { ...header, messageId: randomUUID() }, payload };
  const json = JSON.stringify({ directive });
  return encodePart(['Content-Type: application/json; charset=UTF-8'], Buffer.from(json));
}

async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    outputSampleRate: MP3_SAMPLE_RATE_HZ,
    bitrate: MP3_KILOBITS_PER_SECOND,
  });
  // The encoder reuses its output buffer, so the first result is copied.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}

function createCaption(text: string, sampleCount: number): object {
  const duration = new Date((sampleCount / SAMPLE_RATE_HZ) * SECOND_MS);
  const endTime = duration.toISOString().slice(-'mm:ss.sssZ'.length, -1);
  return { type: 'WEBVTT', content: `WEBVTT\n\n1\n00:00.000 --> ${endTime}\n${text}` };
}

/** Returns a Speak directive, followed by its audio. */
export async function encodeSpeak(
  text: string,
  dialogRequestId: string,
  hasCaptions: boolean,
): Promise<Buffer> {
  const samples = await synthesizeSamples(text);
  const contentId = randomUUID();
  const payload = {
    url: `cid:${contentId}`,
    format: 'AUDIO_MPEG',
    token: randomUUID(),
    playBehavior: 'ENQUEUE',
    caption: hasCaptions ? createCaption(text, samples.length) : undefined,
  };
  const audioHeaderLines = [`Content-ID: <${contentId}>`, 'Content-Type: application/octet-stream'];
  return Buffer.concat([
    encodeDirective({ namespace: 'SpeechSynthesizer', name: 'Speak', dialogRequestId }, payload),
    encodePart(audioHeaderLines, await encodeMp3(samples)),
  ]);
}
