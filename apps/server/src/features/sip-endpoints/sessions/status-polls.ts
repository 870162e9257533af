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
  private readonly pollControllers = new Set<AbortController>();

  constructor(private readonly database: Database) {}

  /** Waits until the session leaves `knownState`, or until the timeout. */
  async waitForStatus(
    sessionId: string,
    knownState?: SipSessionStatus['state'],
  ): Promise<SipSessionStatus> {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), SIP_STATUS_TIMEOUT_MS);
    this.pollControllers.add(controller);
    try {
      // An event can be a late one for the change to `knownState`, so it does not end the wait.
      while (true) {
        // Subscribes before it reads, so that no change between the two is missed.
        const changeOrAbort = once(this.changes, sessionId, { signal }).catch(() => undefined);
        const status = await getSessionStatus(this.database, sessionId);
        if (status.state !== knownState || signal.aborted) return status;
        await changeOrAbort;
      }
    } finally {
      this.pollControllers.delete(controller);
      clearTimeout(timer);
      controller.abort();
    }
  }

  /** Answers the session's polls whose `knownState` is out of date. */
  answerPolls(sessionId: string): void {
    this.changes.emit(sessionId);
  }

  /** Keeps the polls from delaying a shutdown. */
  answerAllPolls(): void {
    for (const controller of this.pollControllers) controller.abort();
  }
}
