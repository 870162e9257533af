import { addMilliseconds } from '@all-one/node-service';
import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { AlexaClient } from './alexa/alexa-client';
import { LinkExpiredError } from './alexa/alexa-errors';
import { executeRequest } from './execute-request';
import { failRequest } from './finish-request';
import type { AssistantLink } from './link-repository';
import { expireLink } from './link-service';
import { createLinkedDevice } from './linked-device';
import type { AssistantRequest } from './request-repository';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Below the five idle minutes after which Alexa requires a ping. */
export const IDLE_TIMEOUT_MS = 4 * MINUTE_MS;

/** This process's use of one link. It closes after a failure, a timeout or an idle period. */
export class LinkSession {
  private readonly client: AlexaClient;
  private deadlineAt: Date | null = null;
  private isClosed = false;

  constructor(
    private readonly context: ServerContext,
    private readonly link: AssistantLink,
  ) {
    this.client = new AlexaClient(createLinkedDevice(context, link), context.clock);
  }

  /** False once the session is closed, or the user has reconnected or disconnected. */
  canServe(link: AssistantLink | undefined): boolean {
    return !this.isClosed && link?.authorizationId === this.link.authorizationId;
  }

  /** Ends `request` with its replies or with a failure notice. */
  async serveRequest(request: AssistantRequest): Promise<void> {
    const { context } = this;
    try {
      await this.runWithDeadline(request.deadlineAt, () =>
        executeRequest(context, this.client, request),
      );
    } catch (error) {
      context.logger.warn({ err: error, messageId: request.messageId }, 'Assistant request failed');
      const isLinkExpired = error instanceof LinkExpiredError;
      if (isLinkExpired) await expireLink(context.database, this.link);
      await failRequest(context, request, isLinkExpired ? 'link_expired' : 'unavailable');
    }
  }

  async endOverdueFollowUp(): Promise<void> {
    if (!this.client.hasOverdueFollowUp()) return;
    const deadlineAt = addMilliseconds(this.context.clock.now(), REQUEST_TIMEOUT_MS);
    await this.runWithDeadline(deadlineAt, () => this.client.endOverdueFollowUp());
  }

  closeIfOverdue(): void {
    if (this.deadlineAt && this.deadlineAt <= this.context.clock.now()) this.close();
  }

  needsCleanup(): boolean {
    return this.isClosed || this.client.hasOverdueFollowUp();
  }

  /** Also fails the work in progress. */
  close(): void {
    this.isClosed = true;
    this.client.close();
  }

  private async runWithDeadline(deadlineAt: Date, work: () => Promise<void>): Promise<void> {
    this.deadlineAt = deadlineAt;
    try {
      await work();
      this.deadlineAt = addMilliseconds(this.context.clock.now(), IDLE_TIMEOUT_MS);
    } catch (error) {
      this.close();
      throw error;
    }
  }
}
