import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_TICK_GAP_MS, OverloadDetector } from './overload-detector';

afterEach(() => vi.useRealTimers());

it.each([
  ['no overload while timers run', ['performance', 'setInterval'], false],
  ['an overload if time passes without timers', ['performance'], true],
])('reports %s', (_description, toFake, expected) => {
  vi.useFakeTimers({ toFake });
  const detector = new OverloadDetector();
  onTestFinished(() => detector.stop());

  vi.advanceTimersByTime(MAX_TICK_GAP_MS + 1);

  expect(detector.isOverloaded()).toBe(expected);
});
