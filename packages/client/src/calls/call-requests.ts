import { hasErrorCode, type JoinCallResponse, joinCallResponseSchema } from '@all-one/protocol';
import { ignoreNotFound } from '../errors';
import type { ApiClient } from '../transport/api-client';

export interface CallTarget {
  /** Null for a SIP call. */
  conversationId: string | null;
  /** Null starts a call, or joins the one that the conversation has. */
  callId: string | null;
}

export function requestJoin(
  api: ApiClient,
  { conversationId, callId }: CallTarget,
): Promise<JoinCallResponse> {
  const path = callId ? `/v1/calls/${callId}/join` : `/v1/conversations/${conversationId}/calls`;
  return api.fetchJson(joinCallResponseSchema, { method: 'POST', path });
}

/** Declines or hangs up. Succeeds also if the call is already over. */
export async function requestLeave(
  api: ApiClient,
  callId: string,
  hasFailed = false,
): Promise<void> {
  await api
    .sendRequest({ method: 'POST', path: `/v1/calls/${callId}/leave`, body: { hasFailed } })
    .catch((error: unknown) => (hasErrorCode(error, 'call_ended') ? null : ignoreNotFound(error)));
}
