import type { Session } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';

/** iOS ends a background task after 30 s. */
const SYNC_TIMEOUT_MS = 20 * SECOND_MS;

/** Resolves when `session` has caught up with the server, or after a timeout. */
export function waitUntilOnline({ connection, events }: Session): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, SYNC_TIMEOUT_MS);

    function finishWaiting(): void {
      clearTimeout(timer);
      events.off('connectionChanged', checkState);
      resolve();
    }
    function checkState(): void {
      if (connection.getState() === 'online') finishWaiting();
    }

    events.on('connectionChanged', checkState);
    checkState();
  });
}
