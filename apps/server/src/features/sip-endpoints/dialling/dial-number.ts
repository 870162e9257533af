import {
  ApiError,
  type ErrorCode,
  type SipDialRefusal,
  type SipDialRequest,
  type SipDialResponse,
} from '@all-one/protocol';
import type { ServerContext } from '../../../infrastructure/server-context';
import { normalizeDialledNumber } from './invite-text';
import { recordRejection } from './record-rejection';
import { resolveNumber } from './resolve-number';
import { startSession } from './start-session';

const REFUSAL_BY_ERROR_CODE: Partial<Record<ErrorCode, SipDialRefusal>> = {
  not_found: 'unknown_number',
  forbidden: 'not_permitted',
  rate_limited: 'rate_limited',
  media_not_configured: 'media_unavailable',
  media_unavailable: 'media_unavailable',
};

function convertToRefusal(error: unknown): SipDialResponse {
  const reason = error instanceof ApiError && REFUSAL_BY_ERROR_CODE[error.code];
  if (!reason) throw error;
  return { state: 'refused', reason };
}

/** Rings a user or enters a group's push-to-talk room. Records a refusal as an attempt. */
export async function dialNumber(
  context: ServerContext,
  invite: SipDialRequest,
): Promise<SipDialResponse> {
  const request = { ...invite, dialledNumber: normalizeDialledNumber(invite.dialledNumber) };
  const response = await resolveNumber(context, request)
    .then((target) => startSession(context, request, target))
    .catch(convertToRefusal);
  if (response.state === 'refused') await recordRejection(context, invite, response.reason);
  return response;
}
