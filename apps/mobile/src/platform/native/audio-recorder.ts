import type { AudioRecorder } from '@all-one/client';
import { AudioModule } from 'expo-audio';
import { requestMicrophonePermission } from './microphone-permission';

/** A phone that lacks this rate selects another, which each buffer reports. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };

export const nativeAudioRecorder: AudioRecorder = {
  async startRecording(onChunk) {
    if (!(await requestMicrophonePermission())) return null;

    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onChunk({ samples: new Float32Array(data), sampleRateHz: sampleRate }),
    );
    await stream.start();
    return () => {
      stream.stop();
      stream.release();
    };
  },
};
