import { coalesceRuns } from '@all-one/common';
import {
  type AssistantAuthorization,
  assistantAuthorizationSchema,
  type AssistantStatus,
  assistantStatusSchema,
  type AuthorizationResponse,
} from '@all-one/protocol';
import { findValue, saveValue } from '../cache/value-store';
import type { SessionContext } from '../session-context';

const AUTHORIZATIONS_PATH = '/v1/assistant/authorizations';

/** The link to the user's Amazon account. Requests are ordinary messages in its conversation. */
export class AssistantService {
  constructor(private readonly context: SessionContext) {}

  /** Null until it has been fetched once. Changes with `assistantChanged`. */
  findStatus(): Promise<AssistantStatus | null> {
    return findValue(this.context.cache.sql, 'assistantStatus');
  }

  readonly refreshStatus = coalesceRuns(async () => {
    const { api, cache, events } = this.context;
    const status = await api.getResource(assistantStatusSchema, '/v1/assistant');
    await saveValue(cache.sql, 'assistantStatus', status);
    events.emit('assistantChanged');
  });

  /** The authorization's outcome arrives in the status. */
  startAuthorization(): Promise<AssistantAuthorization> {
    const request = { method: 'POST', path: AUTHORIZATIONS_PATH } as const;
    return this.context.api.fetchJson(assistantAuthorizationSchema, request);
  }

  /** Does nothing to an authorization that has already ended, or that another user started. */
  async completeAuthorization({ authorizationId, ...body }: AuthorizationResponse): Promise<void> {
    const path = `${AUTHORIZATIONS_PATH}/${authorizationId}/complete`;
    await this.context.api.sendRequest({ method: 'POST', path, body });
    await this.refreshStatus();
  }

  /** Does nothing to an authorization that has already ended. */
  async cancelAuthorization(authorizationId: string): Promise<void> {
    const path = `${AUTHORIZATIONS_PATH}/${authorizationId}`;
    await this.context.api.sendRequest({ method: 'DELETE', path });
  }

  /** Also deletes the assistant's conversation. */
  async disconnectAccount(): Promise<void> {
    await this.context.api.sendRequest({ method: 'DELETE', path: '/v1/assistant/link' });
    await this.refreshStatus();
  }
}
