/** Consecutive mono samples, from -1 to 1. */
export interface AudioChunk {
  samples: Float32Array;
  sampleRateHz: number;
}

/** Closes the microphone. */
export type StopRecording = () => void;

export interface AudioRecorder {
  /** Asks for the permission if necessary. Resolves with null if it is denied. */
  startRecording(onChunk: (chunk: AudioChunk) => void): Promise<StopRecording | null>;
}

/** `interrupted` means that the system paused it, as when headphones are unplugged. */
export type PlaybackEndReason = 'finished' | 'interrupted' | 'failed';

export interface PlaybackOptions {
  uri: string;
  positionMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** The receiver must still call `stop`. */
  onEnd: (reason: PlaybackEndReason) => void;
}

export interface Playback {
  /** Changes the speed and keeps the pitch. */
  setRate(rate: number): void;
  /** Frees the player. No listener is called afterwards. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(options: PlaybackOptions): Playback;
}
