import type { IceServer } from '@all-one/protocol';

/** The part of a MediaStreamTrack that the app uses. */
export interface MicrophoneTrack {
  /** False sends silence. */
  enabled: boolean;
  /** Closes the microphone. */
  stop(): void;
}

export interface AudioPeerOptions {
  iceServers: IceServer[];
  /** The first track sends and receives. The others only receive. */
  trackCount: number;
  /** Called when the media connection fails or stops responding. */
  onDisconnect(): void;
}

/** An audio-only peer connection. It plays all audio that it receives. */
export interface AudioPeer {
  createOffer(): Promise<string>;
  acceptAnswer(answerSdp: string): Promise<void>;
  /** Starts or stops sending, without renegotiation. */
  setMicrophone(track: MicrophoneTrack | null): Promise<void>;
  close(): void;
}

export interface WebRtc {
  /** Asks for the permission if necessary. Resolves with null if it is denied. */
  openMicrophone(): Promise<MicrophoneTrack | null>;
  createPeer(options: AudioPeerOptions): AudioPeer;
}
