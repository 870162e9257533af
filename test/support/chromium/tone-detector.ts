// Runs in Chromium.

import { waitForDomEvent } from './wait-for-dom-event';

const WORKLET_SOURCE = `
  const AMPLITUDE_THRESHOLD = 0.05;
  // Long enough that a dropout within a tone does not count as its end.
  const MIN_SILENCE_SECONDS = 0.3;

  registerProcessor('tone-detector', class extends AudioWorkletProcessor {
    isAudible = false;
    lastAudibleTime = -Infinity;

    process([[samples = []]]) {
      if (samples.some((sample) => Math.abs(sample) > AMPLITUDE_THRESHOLD)) {
        this.lastAudibleTime = currentTime;
      }
      const isAudible = currentTime - this.lastAudibleTime < MIN_SILENCE_SECONDS;
      if (isAudible !== this.isAudible) this.port.postMessage({ isAudible, timeMs: currentTime * 1000 });
      this.isAudible = isAudible;
      return true;
    }
  });`;

export function loadToneDetector(audioContext: AudioContext) {
  const source = new Blob([WORKLET_SOURCE], { type: 'text/javascript' });
  return audioContext.audioWorklet.addModule(URL.createObjectURL(source));
}

/** Detects sound in decoded tracks, on the audio thread and by the audio context's clock. */
export class ToneDetector {
  state = { isAudible: false, timeMs: 0 };
  private readonly node: AudioWorkletNode;
  private readonly inputs = [];

  constructor(private readonly audioContext: AudioContext) {
    this.node = new AudioWorkletNode(audioContext, 'tone-detector');
    this.node.port.onmessage = ({ data }) => (this.state = data);
    this.node.connect(audioContext.destination);
  }

  addTrack(track: MediaStreamTrack) {
    const stream = new MediaStream([track]);
    // Chromium decodes a remote track only while a media element plays it.
    const element = Object.assign(new Audio(), { srcObject: stream, autoplay: true });
    const source = this.audioContext.createMediaStreamSource(stream);
    source.connect(this.node);
    this.inputs.push({ element, source });
  }

  removeAllTracks() {
    for (const { element, source } of this.inputs.splice(0)) {
      source.disconnect();
      element.srcObject = null;
    }
  }

  /** Returns the time at which the sound started, or stopped if `isAudible` is false. */
  async waitForState(isAudible: boolean) {
    if (this.state.isAudible !== isAudible) await waitForDomEvent(this.node.port, 'message');
    return this.state.timeMs;
  }
}
