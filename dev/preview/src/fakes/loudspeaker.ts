import { emitDeviceEvent } from '../device-events';
import { TEST_TONES_HZ } from '../test-tone';

const REPORT_INTERVAL_MS = 100;
const MIN_TONE_LEVEL_DB = -55;

let loudspeaker: AnalyserNode | undefined;

/**
 * Returns a node that plays its input and reports the test tones in it to the panel. It is created
 * on first use, because a browser suspends an AudioContext that precedes the first click.
 */
export function getLoudspeaker(): AnalyserNode {
  loudspeaker ??= createLoudspeaker();
  return loudspeaker;
}

export function getAudioContext(): AudioContext {
  return getLoudspeaker().context as AudioContext;
}

function createLoudspeaker(): AnalyserNode {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 });
  analyser.connect(context.destination);
  window.addEventListener('pointerdown', () => void context.resume());
  setInterval(() => emitDeviceEvent('tones', formatTones(analyser)), REPORT_INTERVAL_MS);
  return analyser;
}

function formatTones(analyser: AnalyserNode): string {
  const levelsDb = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(levelsDb);
  const binWidthHz = analyser.context.sampleRate / analyser.fftSize;
  return TEST_TONES_HZ.filter(
    (frequencyHz) =>
      (levelsDb[Math.round(frequencyHz / binWidthHz)] ?? -Infinity) > MIN_TONE_LEVEL_DB,
  )
    .map((frequencyHz) => `${frequencyHz} Hz`)
    .join(', ');
}
