import WavEncoder from 'wav-encoder';

const SAMPLE_RATE_HZ = 16_000;
const BEAT_SECONDS = 0.3;
const ROOT_NOTE_HZ = 880;
const VIBRATO_HZ = 6;
/** The opening of Grieg's "Morning Mood". */
const NOTES: [semitones: number, beatCount: number][] = [
  [7, 1],
  [4, 1],
  [2, 1],
  [0, 1],
  [2, 1],
  [4, 1],
  [7, 1],
  [4, 1],
  [7, 1],
  [9, 2],
  [4, 1],
  [2, 1],
  [0, 4],
];

function synthesizeNote([semitones, beatCount]: (typeof NOTES)[number]): number[] {
  const frequencyHz = ROOT_NOTE_HZ * 2 ** (semitones / 12);
  const sampleCount = beatCount * BEAT_SECONDS * SAMPLE_RATE_HZ;
  return Array.from({ length: sampleCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    const gain = (0.15 + 0.02 * semitones) * Math.sin((Math.PI * index) / sampleCount);
    return gain * Math.sin(frequencyHz * angle + Math.sin(VIBRATO_HZ * angle));
  });
}

/** Returns a whistled tune of about five seconds as a WAV file. */
export function synthesizeWhistle(): Uint8Array {
  const channelData = [Float32Array.from(NOTES.flatMap(synthesizeNote))];
  return new Uint8Array(WavEncoder.encode.sync({ sampleRate: SAMPLE_RATE_HZ, channelData }));
}
