import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within timeoutMs=${timeoutMs}: ${getValue}`);
}
