import { createStandardAudioPeer, type MicrophoneTrack, type WebRtc } from '@all-one/room-client';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { requestMicrophonePermission } from './microphone-permission';

export const nativeWebRtc: WebRtc = {
  openMicrophone,
  // react-native-webrtc plays every remote audio track without a component.
  createPeer(options) {
    const { iceServers } = options;
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    return createStandardAudioPeer(connection, options);
  },
};

async function openMicrophone(): Promise<MicrophoneTrack | null> {
  if (!(await requestMicrophonePermission())) return null;

  const stream = await mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error(`streamId=${stream.id} has no audio track`);

  // The library's stop() only disables a track. Its native source lives until release().
  const disableTrack = track.stop.bind(track);
  track.stop = () => {
    disableTrack();
    stream.release();
  };
  return track;
}
