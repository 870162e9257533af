import { expect, it } from 'vitest';
import { normalizeSpeechText } from './normalize-speech-text';

it.each([
  ['  WHAT time\nis IT ??', 'what time is it'],
  ['“What’s up…”', "what's up"],
  ['Play Beyoncé 🎵👍🏽', 'play beyonce'],
  ['Weather in Москва or Tromsø', 'weather in moskva or tromso'],
  ['Wake me at 7:30, please.', 'wake me at 7:30 please'],
  ['20% of $1,000.50?', '20% of $1,000.50'],
  ['6×7 - 2+1', '6 times 7 minus 2 plus 1'],
  ['84 ÷ 2', '84 divided by 2'],
  ['call 555-0100 on 3/4', 'call 555-0100 on 3/4'],
])('rewrites %j as %j', (text, expected) => {
  expect(normalizeSpeechText(text)).toBe(expected);
});
