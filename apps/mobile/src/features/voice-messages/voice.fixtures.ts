import type { MessageVoice } from '@all-one/client';
import { computeWaveform, SECOND_MS } from '@all-one/protocol';

/** Returns amplitudes that rise and fall like syllables and words. */
export function createSpeechLevels(levelCount: number, seed = 0): number[] {
  return Array.from({ length: levelCount }, (_, index) => {
    const syllable = Math.sin(seed + index * 0.83) ** 2;
    const word = Math.sin(2 * seed + index * 0.19) ** 2;
    return 0.04 + 0.9 * (0.15 + 0.85 * syllable) * (0.2 + 0.8 * word);
  });
}

export function createVoice(
  durationSeconds: number,
  overrides: Partial<MessageVoice> = {},
): MessageVoice {
  return {
    attachmentId: null,
    durationMs: durationSeconds * SECOND_MS,
    waveform: computeWaveform(createSpeechLevels(64, durationSeconds)),
    isOnMediaServer: false,
    ...overrides,
  };
}
