import { createContact, type Flow } from './flow';
import type { MessageContent, NameAddress, SipHeaders, SipRequest, SipResponse } from './message';
import type { ServerTransaction } from './server-transaction';
import { createVia } from './via';

const MAX_FORWARDS = '70';
const METHODS_WITH_CONTACT = ['INVITE', 'UPDATE', 'REGISTER'];

/** What one side needs to send requests within a call (RFC 3261 section 12). */
export interface Dialog {
  callId: string;
  localParty: NameAddress;
  remoteParty: NameAddress;
  /** The Request-URI. */
  remoteTarget: string;
  /** The proxies that asked to stay on the path. All must be loose routers. */
  route: string | undefined;
  localSequenceNumber: number;
  flow: Flow;
}

/** An INVITE and the later requests of its dialog have the same key. */
export function getDialogKey({ request, localParty }: ServerTransaction): string {
  const { headers } = request;
  return [localParty.params.tag, headers.from.params.tag, headers['call-id']].join(' ');
}

export function createCalleeDialog({ request, localParty, flow }: ServerTransaction): Dialog {
  const { headers } = request;
  return {
    callId: headers['call-id'],
    localParty,
    remoteParty: headers.from,
    remoteTarget: (headers.contact?.[0] ?? headers.from).uri,
    route: headers['record-route'],
    localSequenceNumber: 0,
    flow,
  };
}

/** Returns the response headers that tell the caller where to send its next requests. */
export function createDialogHeaders({ request, flow }: ServerTransaction): Partial<SipHeaders> {
  // Section 12.1.1 requires a sips: Contact in response to a sips: request.
  const scheme = flow.transport === 'TLS' && /^sips:/i.test(request.uri) ? 'sips' : 'sip';
  return {
    contact: [createContact(flow, scheme)],
    'record-route': request.headers['record-route'],
  };
}

function buildRequest(
  dialog: Dialog,
  method: string,
  sequenceNumber: number,
  { headers, body = '' }: MessageContent,
): SipRequest {
  return {
    method,
    uri: dialog.remoteTarget,
    headers: {
      via: createVia(dialog.flow),
      route: dialog.route,
      'max-forwards': MAX_FORWARDS,
      from: dialog.localParty,
      to: dialog.remoteParty,
      'call-id': dialog.callId,
      cseq: { seq: sequenceNumber, method },
      contact: METHODS_WITH_CONTACT.includes(method) ? [createContact(dialog.flow)] : undefined,
      ...headers,
    },
    body,
  };
}

/** Takes the dialog's next sequence number. */
export function createRequest(
  dialog: Dialog,
  method: string,
  content: MessageContent = {},
): SipRequest {
  dialog.localSequenceNumber += 1;
  return buildRequest(dialog, method, dialog.localSequenceNumber, content);
}

export function createAck(
  dialog: Dialog,
  response: SipResponse,
  content: MessageContent = {},
): SipRequest {
  return buildRequest(dialog, 'ACK', response.headers.cseq.seq, content);
}
