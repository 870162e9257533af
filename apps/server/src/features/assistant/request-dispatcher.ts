import { setTimeout as sleep } from 'node:timers/promises';
import { coalesceRuns } from '@all-one/common';
import { addMilliseconds, startPeriodicTask, type StopTask } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { failRequest } from './finish-request';
import { type AssistantLink, claimLink, releaseLink } from './link-repository';
import { LinkSession, REQUEST_TIMEOUT_MS } from './link-session';
import { listRequests, startNextRequest } from './request-repository';

const DEADLINE_INTERVAL_MS = SECOND_MS;
/** How long the requests in progress can delay a shutdown. */
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Executes queued requests, one at a time per link. Amazon allows a device one connection, so a
 * process claims a link for as long as it has a session, and the others skip that link.
 */
export class RequestDispatcher {
  private readonly sessionsByUserId = new Map<string, LinkSession>();
  private readonly activeRuns = new Set<Promise<void>>();
  private stopDeadlineChecks?: StopTask;
  private isRunning = false;

  constructor(private readonly context: ServerContext) {}

  start(): void {
    this.isRunning = true;
    this.stopDeadlineChecks = startPeriodicTask(
      this.context.logger,
      'enforceAssistantDeadlines',
      DEADLINE_INTERVAL_MS,
      () => this.enforceDeadlines(),
    );
  }

  /** Requests that have not started stay queued for another process. */
  async stop(): Promise<void> {
    this.isRunning = false;
    await this.stopDeadlineChecks?.();
    const timeout = sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
    await Promise.race([Promise.all(this.activeRuns), timeout]);
    for (const session of this.sessionsByUserId.values()) session.close();
    await Promise.all(this.activeRuns);
  }

  /** Serves the next request of the user's link, or releases the link, in the background. */
  scheduleLink(userId: string): void {
    const { logger } = this.context;
    const run = this.processLink(userId)
      .catch((error: unknown) => logger.error({ err: error, userId }, 'Assistant dispatch failed'))
      .finally(() => this.activeRuns.delete(run));
    this.activeRuns.add(run);
  }

  /** Also covers lost events, and the requests of a process that has crashed. */
  private async enforceDeadlines(): Promise<void> {
    const { context } = this;
    for (const [userId, session] of this.sessionsByUserId) {
      session.closeIfOverdue();
      if (session.needsCleanup()) this.scheduleLink(userId);
    }
    for (const request of await listRequests(context.database)) {
      const isOverdue = request.deadlineAt <= context.clock.now();
      if (isOverdue) await failRequest(context, request, 'unavailable');
      this.scheduleLink(request.userId);
    }
  }

  private readonly processLink = coalesceRuns(async (userId: string) => {
    const { alexa, database, processId } = this.context;
    if (!alexa || !this.isRunning) return;
    const link = await claimLink(database, userId, processId);
    this.discardStaleSession(userId, link);
    if (!link) return;

    await this.sessionsByUserId.get(userId)?.endOverdueFollowUp();
    await this.serveNextRequest(link);
    if (!this.sessionsByUserId.has(userId)) await releaseLink(database, userId, processId);
  });

  private discardStaleSession(userId: string, link: AssistantLink | undefined): void {
    const session = this.sessionsByUserId.get(userId);
    if (!session || session.canServe(link)) return;
    session.close();
    this.sessionsByUserId.delete(userId);
  }

  private async serveNextRequest(link: AssistantLink): Promise<void> {
    const { userId } = link;
    const now = this.context.clock.now();
    const deadlineAt = addMilliseconds(now, REQUEST_TIMEOUT_MS);
    const request = await startNextRequest(this.context.database, userId, now, deadlineAt);
    if (!request) return;

    const session = this.sessionsByUserId.get(userId) ?? new LinkSession(this.context, link);
    this.sessionsByUserId.set(userId, session);
    await session.serveRequest(request);
    this.scheduleLink(userId);
  }
}
