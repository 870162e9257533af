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

export type AudioDirection = 'sendrecv' | 'sendonly' | 'recvonly' | 'inactive';

/** The part of a peer connection that signalling needs. */
export interface RoomPeer {
  createOffer(): Promise<string>;
  acceptAnswer(answerSdp: string): Promise<void>;
  close(): void;
}

/** An audio-only peer connection. It plays all audio that it receives. */
export interface AudioPeer extends RoomPeer {
  /** Starts or stops sending, without renegotiation. */
  setMicrophone(track: MicrophoneTrack | null): Promise<void>;
  /**
   * Sets the direction of the first track, which starts as `sendrecv`. On a phone, a track that can
   * send keeps the microphone open, and one that can receive interrupts other apps' audio.
   * Calls must not overlap, or fall between `createOffer` and `acceptAnswer`.
   */
  setDirection(direction: AudioDirection): Promise<void>;
  /** Returns the recent peak amplitude of the microphone, from 0 to 1. */
  getMicrophoneLevel(): Promise<number>;
}

export interface WebRtc {
  /** Asks for the permission if necessary. Resolves with null if it is denied. */
  openMicrophone(): Promise<MicrophoneTrack | null>;
  createPeer(options: AudioPeerOptions): AudioPeer;
}
