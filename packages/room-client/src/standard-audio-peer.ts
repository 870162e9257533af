import type { AudioPeer, AudioPeerOptions, MicrophoneTrack } from './web-rtc';

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of RTCPeerConnection that react-native-webrtc and browsers share. */
export interface StandardPeerConnection {
  connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addTransceiver(
    kind: 'audio',
    options: { direction: 'sendrecv' | 'recvonly' },
  ): { sender: { replaceTrack(track: MicrophoneTrack | null): Promise<void> } };
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  close(): void;
}

/**
 * Adapts a new RTCPeerConnection, created with `bundlePolicy: 'max-bundle'`, to `AudioPeer`.
 * No candidates are sent: the media server learns the address from the connectivity checks.
 */
export function createStandardAudioPeer(
  connection: StandardPeerConnection,
  options: AudioPeerOptions,
): AudioPeer {
  const { sender } = connection.addTransceiver('audio', { direction: 'sendrecv' });
  for (let index = 1; index < options.trackCount; index++) {
    connection.addTransceiver('audio', { direction: 'recvonly' });
  }
  connection.addEventListener('connectionstatechange', () => {
    if (['disconnected', 'failed'].includes(connection.connectionState)) options.onDisconnect();
  });

  return {
    async createOffer() {
      const { sdp = '' } = await connection.createOffer();
      await connection.setLocalDescription({ type: 'offer', sdp });
      return sdp;
    },
    acceptAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    setMicrophone: (track) => sender.replaceTrack(track),
    close: () => connection.close(),
  };
}
