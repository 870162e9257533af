import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, type SipDialResponse, type SipSessionStatus } from '@all-one/protocol';
import type { GatewayContext } from '../gateway-context';

const RETRY_DELAY_MS = SECOND_MS;

/** The server's record of one call to a user or a group. */
export type SipSession = Exclude<SipDialResponse, { state: 'refused' }>;

/** Reports the session's status until `signal` aborts. It retries a failed request. */
export async function watchSession(
  { serverApi, logger }: GatewayContext,
  { sessionId, state }: SipSession,
  signal: AbortSignal,
  onStatus: (status: SipSessionStatus) => void,
): Promise<void> {
  let knownState: SipSessionStatus['state'] = state;
  while (!signal.aborted) {
    try {
      const status = await serverApi.waitForStatus(sessionId, knownState);
      knownState = status.state;
      if (!signal.aborted) onStatus(status);
    } catch (error) {
      if (signal.aborted) return;
      logger.warn({ err: error, sessionId }, 'Status request failed');
      await sleep(RETRY_DELAY_MS);
    }
  }
}
