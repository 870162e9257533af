import { requestRecordingPermissionsAsync } from 'expo-audio';
import { mediaDevices } from 'react-native-webrtc';
import { nativeWebRtc } from './web-rtc';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

it('opens no microphone without the permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeWebRtc.openMicrophone()).toBeNull();
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

it('releases the native stream when the microphone is stopped', async () => {
  const stream = { getAudioTracks: () => [{ stop: jest.fn() }], release: jest.fn() };
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  const microphone = await nativeWebRtc.openMicrophone();

  microphone.stop();

  expect(stream.release).toHaveBeenCalled();
});
