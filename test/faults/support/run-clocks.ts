import type { TestDevice } from '@all-one/test-support/test-device';
import { onTestFinished } from 'vitest';

const TICK_INTERVAL_MS = 20;

/** Advances the devices' clocks at `speed` times real time, until the test ends. */
export function runClocks(devices: TestDevice[], speed = 1) {
  const timer = setInterval(() => {
    for (const { clock } of devices) clock.advanceTime(TICK_INTERVAL_MS * speed);
  }, TICK_INTERVAL_MS);
  onTestFinished(() => clearInterval(timer));
}
