import type {
  AuthenticatedSipEndpoint,
  SipDialRefusal,
  SipDialRequest,
  SipRejectionReport,
} from '@all-one/protocol';
import { createCallAddresses } from '../access/call-addresses';
import type { GatewayContext } from '../gateway-context';
import type { MediaSockets } from '../rtp/port-pool';
import { parseRemoteDescription } from '../sdp/remote-description';
import { getDialogKey } from '../sip/dialog';
import { findSdp } from '../sip/find-sdp';
import { getCallerName, getUriUser } from '../sip/header-values';
import type { ServerTransaction } from '../sip/server-transaction';
import type { SipStatus } from '../sip/status';
import { Call } from './call';

type GatewayRefusal = SipRejectionReport['reason'];

const STATUS_BY_REFUSAL: Record<SipDialRefusal | GatewayRefusal, SipStatus> = {
  unknown_number: 404,
  not_permitted: 403,
  busy: 486,
  // 503 would make a PBX take the whole trunk out of service.
  rate_limited: 403,
  media_unavailable: 503,
  no_common_codec: 488,
  unsupported_encryption: 488,
  gateway_full: 503,
};

export interface AuthenticatedInvite {
  transaction: ServerTransaction;
  endpoint: AuthenticatedSipEndpoint;
  sourceAddress: string;
}

function createDialRequest({
  transaction,
  endpoint,
  sourceAddress,
}: AuthenticatedInvite): SipDialRequest {
  const { uri, headers } = transaction.request;
  return {
    endpointId: endpoint.id,
    sourceAddress,
    dialledNumber: getUriUser(uri),
    callerName: getCallerName(headers.from),
  };
}

/** The report lets the endpoint's owner see the reason in the app. */
function refuseInvite(
  { serverApi }: GatewayContext,
  invite: AuthenticatedInvite,
  reason: GatewayRefusal,
): Promise<void> {
  invite.transaction.sendResponse(STATUS_BY_REFUSAL[reason]);
  return serverApi.reportRejection({ ...createDialRequest(invite), reason });
}

/** The call counts toward the limits until its sockets close. Returns null at a limit. */
async function openCallSockets(
  { calls, callLimit, ports }: GatewayContext,
  endpointId: string,
): Promise<MediaSockets | null> {
  const releaseSlot = calls.isClosed ? null : callLimit.acquireSlot(endpointId);
  if (!releaseSlot) return null;
  const sockets = await ports.openSockets();
  if (sockets) sockets.rtpSocket.once('close', releaseSlot);
  else releaseSlot();
  return sockets;
}

/** Checks the offer and the call limits, dials the number and starts the call. */
export async function handleInvite(
  context: GatewayContext,
  invite: AuthenticatedInvite,
): Promise<void> {
  const { config, serverApi, calls } = context;
  const { transaction, endpoint, sourceAddress } = invite;
  // A CANCEL has arrived during authentication.
  if (transaction.hasFinalResponse) return;
  const offerSdp = findSdp(transaction.request);
  const offer = offerSdp === null ? null : parseRemoteDescription(offerSdp);
  if (typeof offer === 'string') return refuseInvite(context, invite, offer);
  const sockets = await openCallSockets(context, endpoint.id);
  if (!sockets) return refuseInvite(context, invite, 'gateway_full');

  const session = await serverApi.dialNumber(createDialRequest(invite)).catch((error: unknown) => {
    sockets.close();
    throw error;
  });
  if (session.state === 'refused') {
    sockets.close();
    return transaction.sendResponse(STATUS_BY_REFUSAL[session.reason]);
  }

  const addresses = createCallAddresses(
    endpoint.allowedIps,
    sourceAddress,
    config.SIP_TRUSTED_PROXIES,
  );
  const call = new Call(context, { invite: transaction, session, sockets, addresses });
  calls.addCall(getDialogKey(transaction), call);
  if (transaction.hasFinalResponse || calls.isClosed) call.stop();
  else call.start();
}
