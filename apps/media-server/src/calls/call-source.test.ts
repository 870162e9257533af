import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CallSource, INTERRUPTION_TIMEOUT_MS, SPEECH_HANGOVER_MS } from './call-source';

const LOUD_PACKET = { levelDecibels: -20 };
const QUIET_PACKET = { levelDecibels: -70 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  [SPEECH_HANGOVER_MS - 1, true],
  [SPEECH_HANGOVER_MS, false],
])('after a pause of %i ms has isSpeaking=%s', (pauseMs, expected) => {
  const source = new CallSource(vi.fn());
  source.recordPacket(LOUD_PACKET);

  vi.advanceTimersByTime(pauseMs);
  source.recordPacket(QUIET_PACKET);

  expect(source.isSpeaking).toBe(expected);
});

it('is not speaking while muted', () => {
  const source = new CallSource(vi.fn());
  source.setMuted(true);

  source.recordPacket(LOUD_PACKET);

  expect(source.isSpeaking).toBe(false);
});

it('is interrupted when packets stop', () => {
  const source = new CallSource(vi.fn());
  source.recordPacket(LOUD_PACKET);

  vi.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS);

  expect(source).toMatchObject({ isInterrupted: true, isSpeaking: false });
});

it('ends an interruption at the next packet', () => {
  const source = new CallSource(vi.fn());
  vi.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS);

  source.recordPacket(QUIET_PACKET);

  expect(source.isInterrupted).toBe(false);
});

it('reports continuous speech once', () => {
  const onChange = vi.fn();
  const source = new CallSource(onChange);

  source.recordPacket(LOUD_PACKET);
  source.recordPacket(LOUD_PACKET);

  expect(onChange).toHaveBeenCalledOnce();
});
