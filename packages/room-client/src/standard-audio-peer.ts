import type { AudioDirection, AudioPeer, AudioPeerOptions, MicrophoneTrack } from './web-rtc';

/** The direction of an answer, by that of its offer. */
export const OPPOSITE_DIRECTIONS: Record<AudioDirection, AudioDirection> = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
};

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface StatsReport {
  forEach(callback: (stats: { type: string; audioLevel?: number }) => void): void;
}

/** The part of RTCPeerConnection that react-native-webrtc and browsers share. */
export interface StandardPeerConnection {
  connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addTransceiver(
    kind: 'audio',
    options: { direction: 'sendrecv' | 'recvonly' },
  ): { direction: string; sender: { replaceTrack(track: MicrophoneTrack | null): Promise<void> } };
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  getStats(): Promise<StatsReport>;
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
  const transceiver = connection.addTransceiver('audio', { direction: 'sendrecv' });
  for (let index = 1; index < options.trackCount; index++) {
    connection.addTransceiver('audio', { direction: 'recvonly' });
  }
  connection.addEventListener('connectionstatechange', () => {
    if (['disconnected', 'failed'].includes(connection.connectionState)) options.onDisconnect();
  });

  let direction: AudioDirection = 'sendrecv';
  let acceptedAnswerSdp: string | null = null;
  let isClosed = false;
  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));

  async function createOffer(): Promise<string> {
    const { sdp = '' } = await connection.createOffer();
    await connection.setLocalDescription({ type: 'offer', sdp });
    return sdp;
  }

  // The media server's first track is always sendrecv, so its one answer serves every direction.
  function acceptAnswer(answerSdp: string): Promise<void> {
    // On Android, setRemoteDescription crashes the process once the connection has been disposed.
    if (isClosed) return closed;
    acceptedAnswerSdp = answerSdp;
    const sdp = answerSdp.replace('a=sendrecv', `a=${OPPOSITE_DIRECTIONS[direction]}`);
    return connection.setRemoteDescription({ type: 'answer', sdp });
  }

  return {
    createOffer,
    acceptAnswer,
    setMicrophone: (track) => transceiver.sender.replaceTrack(track),
    async setDirection(newDirection) {
      if (newDirection === direction) return;
      direction = newDirection;
      transceiver.direction = newDirection;
      const answerSdp = acceptedAnswerSdp;
      if (answerSdp === null) return;
      // A connection that is closed meanwhile never settles its pending operations.
      await Promise.race([createOffer().then(() => acceptAnswer(answerSdp)), closed]);
    },
    async getMicrophoneLevel() {
      let level = 0;
      (await connection.getStats()).forEach(({ type, audioLevel = 0 }) => {
        if (type === 'media-source') level = audioLevel;
      });
      return level;
    },
    close() {
      isClosed = true;
      resolveClosed();
      connection.close();
    },
  };
}
