// Regenerates apps/mobile/assets/sounds: npx tsx scripts/synthesize-sounds.ts
import path from 'node:path';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { MOBILE_DIRECTORY } from './run-expo';

const SAMPLE_RATE_HZ = 24_000;
const BITS_PER_SECOND = 32_000;
/** A tone that starts or stops abruptly clicks. */
const FADE_SECONDS = 0.008;
/** The frequency of call progress tones in ITU-T E.180. */
const PROGRESS_TONE_HZ = 425;
const NOTES_HZ = { A4: 440, E5: 659.26, A5: 880, B5: 987.77, CSharp6: 1108.73, E6: 1318.51 };

/** Returns the amplitude, from -1 to 1, at a time after the signal's start. */
type Signal = (seconds: number) => number;

function createTone(frequencyHz: number, durationSeconds: number, gain = 0.25): Signal {
  return (seconds) => {
    const fade = Math.min(seconds, durationSeconds - seconds, FADE_SECONDS) / FADE_SECONDS;
    return Math.max(fade, 0) * gain * Math.sin(2 * Math.PI * frequencyHz * seconds);
  };
}

/** Like a marimba's bar, it has an overtone two octaves up that decays faster. */
function createChime(frequencyHz: number): Signal {
  const fundamental = createTone(frequencyHz, 1, 0.5);
  const overtone = createTone(4 * frequencyHz, 1, 0.12);
  return (seconds) =>
    fundamental(seconds) * Math.exp(-6 * seconds) + overtone(seconds) * Math.exp(-24 * seconds);
}

function createSequence(intervalSeconds: number, signals: Signal[]): Signal {
  return (seconds) =>
    signals.reduce((sum, signal, index) => sum + signal(seconds - index * intervalSeconds), 0);
}

async function writeSound(name: string, durationSeconds: number, signal: Signal): Promise<void> {
  const data = Float32Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    signal(index / SAMPLE_RATE_HZ),
  );
  const source = new AudioSampleSource({ codec: 'aac', bitrate: BITS_PER_SECOND });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new FilePathTarget(path.join(MOBILE_DIRECTORY, 'assets/sounds', `${name}.m4a`)),
  });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
}

const { A4, E5, A5, B5, CSharp6, E6 } = NOTES_HZ;
const risingPhrase = createSequence(0.14, [E5, A5, CSharp6, E6].map(createChime));
const fallingPhrase = createSequence(0.14, [CSharp6, E6, B5, A5].map(createChime));
const busyTone = createTone(PROGRESS_TONE_HZ, 0.35);
const quietTone = createTone(PROGRESS_TONE_HZ, 0.1, 0.12);
const doubleBeep = createSequence(0.2, [quietTone, quietTone]);

registerAacEncoder();
await writeSound('ringtone', 3, createSequence(0.84, [risingPhrase, fallingPhrase]));
await writeSound('ringback', 4, createTone(PROGRESS_TONE_HZ, 1));
await writeSound('busy', 1.8, createSequence(0.7, [busyTone, busyTone, busyTone]));
// It starts with a second of silence, so that a brief interruption makes no sound.
await writeSound('reconnecting', 2.5, (seconds) => doubleBeep(seconds - 1));
await writeSound('call-ended', 0.9, createSequence(0.16, [E5, A4].map(createChime)));
await writeSound(
  'talk-ready',
  0.15,
  createSequence(0.06, [createTone(A5, 0.06), createTone(E6, 0.07)]),
);
