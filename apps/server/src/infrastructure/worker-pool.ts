import { MINUTE_MS } from '@all-one/protocol';
import { Piscina } from 'piscina';

/**
 * Runs the exports of `moduleUrl` in worker threads, which start on first use. Idle threads do not
 * keep the process alive, so the pool needs no shutdown.
 */
export function createWorkerPool<Input, Output>(moduleUrl: URL): Piscina<Input, Output> {
  return new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10 * MINUTE_MS,
  });
}
