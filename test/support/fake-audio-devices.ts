import type { AudioChunk, AudioPlayer, AudioRecorder, PlaybackOptions } from '@all-one/client';

const SAMPLE_RATE_HZ = 8000;

export class FakeAudioRecorder implements AudioRecorder {
  isAllowed = true;
  private onChunk: ((chunk: AudioChunk) => void) | null = null;

  get isRecording() {
    return this.onChunk !== null;
  }

  async startRecording(onChunk: (chunk: AudioChunk) => void) {
    if (!this.isAllowed) return null;
    this.onChunk = onChunk;
    return () => void (this.onChunk = null);
  }

  /** Does nothing unless a recording is in progress. */
  emitAudio(durationMs: number) {
    const sampleCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
    const samples = Float32Array.from({ length: sampleCount }, (_, index) => Math.sin(index) / 2);
    this.onChunk?.({ samples, sampleRateHz: SAMPLE_RATE_HZ });
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  /** What is playing now. A test drives each through its listeners. */
  playbacks: PlaybackOptions[] = [];

  startPlayback(options: PlaybackOptions) {
    const playback = { ...options };
    this.playbacks.push(playback);
    return {
      setRate: (rate: number) => void (playback.rate = rate),
      stop: () => void (this.playbacks = this.playbacks.filter((item) => item !== playback)),
    };
  }
}
