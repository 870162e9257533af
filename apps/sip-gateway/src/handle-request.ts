import { NetworkError } from '@all-one/common';
import { ApiError } from '@all-one/protocol';
import { acceptRegistration } from './accept-registration';
import { getSourceAddress } from './access/source-address';
import { handleInvite } from './calls/handle-invite';
import { isSessionIntervalTooShort, MIN_SESSION_SECONDS } from './calls/session-timer';
import type { GatewayContext } from './gateway-context';
import { ALLOWED_METHODS, CAPABILITY_HEADERS, SUPPORTED_EXTENSIONS } from './sip/capabilities';
import { getDialogKey } from './sip/dialog';
import { parseTokenList } from './sip/header-values';
import type { ServerTransaction } from './sip/server-transaction';

export const MAX_BODY_LENGTH = 8192;

/** Sends a final response for an unsupported method, body size, extension or session interval. */
function refuseUnsupportedRequest(transaction: ServerTransaction): void {
  const { request } = transaction;
  const unsupported = parseTokenList(request.headers.require)
    .filter((extension) => !SUPPORTED_EXTENSIONS.includes(extension))
    .join(', ');

  if (!ALLOWED_METHODS.includes(request.method)) {
    return transaction.sendResponse(405, { headers: CAPABILITY_HEADERS });
  }
  if (request.body.length > MAX_BODY_LENGTH) return transaction.sendResponse(413);
  if (unsupported) return transaction.sendResponse(420, { headers: { unsupported } });
  if (isSessionIntervalTooShort(request)) {
    transaction.sendResponse(422, { headers: { 'min-se': String(MIN_SESSION_SECONDS) } });
  }
}

async function routeRequest(
  context: GatewayContext,
  transaction: ServerTransaction,
): Promise<void> {
  const { method, headers } = transaction.request;
  const sourceAddress = getSourceAddress(transaction, context.trustedProxies);
  if (headers.to.params.tag) {
    // A request within a call needs no digest: only the authenticated caller knows the To tag.
    const call = context.calls.findCall(getDialogKey(transaction), sourceAddress);
    return call ? call.handleRequest(transaction) : transaction.sendResponse(481);
  }
  if (method === 'OPTIONS') return transaction.sendResponse(200, { headers: CAPABILITY_HEADERS });
  if (method !== 'INVITE' && method !== 'REGISTER') return transaction.sendResponse(481);

  const endpoint = await context.authenticator.authenticateRequest(transaction, sourceAddress);
  if (!endpoint) return;
  context.sourceLimits.markAuthenticated(transaction.flow.remoteAddress);
  if (method === 'REGISTER') return acceptRegistration(transaction);
  await handleInvite(context, { transaction, endpoint, sourceAddress });
}

/** Gives each request a final response. It never rejects. */
export async function handleRequest(
  context: GatewayContext,
  transaction: ServerTransaction,
): Promise<void> {
  try {
    refuseUnsupportedRequest(transaction);
    if (!transaction.hasFinalResponse) await routeRequest(context, transaction);
  } catch (error) {
    const isServerFailure = error instanceof NetworkError || error instanceof ApiError;
    if (isServerFailure) context.logger.warn({ err: error }, 'Request to SERVER_URL failed');
    else context.logger.error({ err: error }, 'Unexpected error in a SIP request');
    transaction.sendResponse(isServerFailure ? 503 : 500);
  }
}
