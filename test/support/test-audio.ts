import { Encoder } from '@evan/opus';
import WavEncoder from 'wav-encoder';
import type { TestUser } from './test-user';

const OPUS_SAMPLE_RATE_HZ = 48_000;
const OPUS_FRAME_SAMPLE_COUNT = 960;

export function generateTone(durationMs: number, sampleRateHz = 16_000, frequencyHz = 400) {
  return Float32Array.from(
    { length: (durationMs * sampleRateHz) / 1000 },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

export function encodeWav(samples: Float32Array, sampleRate = 16_000) {
  return Buffer.from(WavEncoder.encode.sync({ sampleRate, channelData: [samples] }));
}

/** Returns a tone as Opus packets of 20 ms, in the form that a media server records. */
export function encodeOpusTone(durationMs: number, firstTimestamp = 0) {
  const encoder = new Encoder({ channels: 1, sample_rate: OPUS_SAMPLE_RATE_HZ });
  const tone = generateTone(durationMs, OPUS_SAMPLE_RATE_HZ);
  const samples = Int16Array.from(tone, (sample) => sample * 2 ** 15);
  return Array.from({ length: samples.length / OPUS_FRAME_SAMPLE_COUNT }, (_, index) => {
    const offset = index * OPUS_FRAME_SAMPLE_COUNT;
    const payload = encoder.encode(samples.slice(offset, offset + OPUS_FRAME_SAMPLE_COUNT));
    return {
      timestamp: (firstTimestamp + offset) >>> 0,
      payload: Buffer.from(payload).toString('base64'),
    };
  });
}

export function uploadVoice(user: TestUser, samples = generateTone(1000)) {
  return user.callApi('POST', '/v1/attachments?purpose=voice', encodeWav(samples));
}

export async function sendVoice(user: TestUser, conversationId: string, fields: object = {}) {
  const { id } = await uploadVoice(user);
  return user.sendMessage(conversationId, {
    kind: 'voice',
    body: null,
    attachmentId: id,
    ...fields,
  });
}
