import { EventEmitter, once } from 'node:events';
import { SIP_STATUS_TIMEOUT_MS, type SipSessionStatus } from '@all-one/protocol';
import type { Database } from '../../../infrastructure/database/database';
import { findCallStatus } from '../../calls/sip-calls';
import { findSession } from './session-repository';

async function getSessionStatus(database: Database, sessionId: string): Promise<SipSessionStatus> {
  // A call outlives its session, so the gateway can still learn why it ended.
  const callStatus = await findCallStatus(database, sessionId);
  if (callStatus) return callStatus;
  const session = await findSession(database, sessionId);
  return session?.roomMode === 'push-to-talk'
    ? { state: 'live', endReason: null }
    : { state: 'ended', endReason: 'completed' };
}

/** The gateways' long polls that are waiting in this process. The timeout covers a lost event. */
export class SipStatusPolls {
  /** Each event's name is a session id. */
  private readonly changes = new EventEmitter().setMaxListeners(0);

  constructor(private readonly database: Database) {}

  /** Waits for a change or the timeout while the session is in `knownState`. */
  async waitForStatus(
    sessionId: string,
    knownState?: SipSessionStatus['state'],
  ): Promise<SipSessionStatus> {
    // Subscribes before it reads, so that no change between the two is missed.
    const controller = new AbortController();
    const { signal } = controller;
    const changeOrTimeout = once(this.changes, sessionId, { signal }).catch(() => undefined);
    const timer = setTimeout(() => controller.abort(), SIP_STATUS_TIMEOUT_MS);
    try {
      const status = await getSessionStatus(this.database, sessionId);
      if (status.state !== knownState) return status;
      await changeOrTimeout;
      return await getSessionStatus(this.database, sessionId);
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  answerPolls(sessionId: string): void {
    this.changes.emit(sessionId);
  }

  /** Keeps the polls from delaying a shutdown. */
  answerAllPolls(): void {
    // `once` also listens for `error`, which is not a session.
    const sessionIds = this.changes.eventNames().filter((name) => name !== 'error');
    for (const sessionId of sessionIds) this.changes.emit(sessionId);
  }
}
