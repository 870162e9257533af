import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { nativeAudioRecorder } from './audio-recorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => ({ addListener: jest.fn(), start: jest.fn() })) },
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

it('passes on each buffer with the rate that the phone selected', async () => {
  const onChunk = jest.fn();
  const samples = Float32Array.of(0.5, -0.5);
  await nativeAudioRecorder.startRecording(onChunk);
  const [, emitBuffer] = AudioModule.AudioStream.mock.results[0].value.addListener.mock.calls[0];

  emitBuffer({ data: samples.buffer, sampleRate: 48_000 });

  expect(onChunk).toHaveBeenCalledWith({ samples, sampleRateHz: 48_000 });
});

it('does not request a permission that is granted', async () => {
  await nativeAudioRecorder.startRecording(jest.fn());

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('opens no stream if the permission is denied', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await nativeAudioRecorder.startRecording(jest.fn())).toBeNull();
  expect(AudioModule.AudioStream).not.toHaveBeenCalled();
});
