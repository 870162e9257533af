import { createStandardAudioPeer, type WebRtc } from '@all-one/room-client';
import { getAirplaneModeSignal } from './airplane-mode';
import { getAudioContext, getLoudspeaker } from './loudspeaker';
import { openMicrophone } from './microphone';

/** The browser's own WebRTC, under the panel's switches. */
export const fakeWebRtc: WebRtc = {
  openMicrophone,
  createPeer(options) {
    const { iceServers } = options;
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    // The event repeats for the same track each time that the direction allows receiving again.
    const playingTracks = new Set<MediaStreamTrack>();
    connection.addEventListener('track', ({ track }) => {
      if (!playingTracks.has(track)) playTrack(track);
      playingTracks.add(track);
    });
    getAirplaneModeSignal().addEventListener('abort', () => connection.close());
    return createStandardAudioPeer(connection, options);
  },
};

function playTrack(track: MediaStreamTrack): void {
  const stream = new MediaStream([track]);
  // Chromium decodes a remote track only while a media element plays it.
  const element = Object.assign(new Audio(), { muted: true, autoplay: true, srcObject: stream });
  const source = getAudioContext().createMediaStreamSource(stream);
  source.connect(getLoudspeaker());
  track.addEventListener('ended', () => {
    element.pause();
    source.disconnect();
  });
}
