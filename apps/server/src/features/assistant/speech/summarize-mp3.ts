import { MPEGDecoder } from 'mpg123-decoder';
import { type AudioSummary, summarizeAudio } from '../../attachments/voice/pcm-audio';

export async function summarizeMp3(content: Uint8Array): Promise<AudioSummary> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(content);
  decoder.free();
  const [samples] = channelData;
  if (!samples?.length) throw new Error(`content of sizeBytes=${content.length} has no MP3 frame`);
  return summarizeAudio({ samples, sampleRateHz: sampleRate });
}
