import { randomUUID } from 'node:crypto';
import { systemClock } from '@all-one/common';
import type { InviteListeners } from '@all-one/sip-gateway/sip/client-transaction';
import { createRequest, type Dialog } from '@all-one/sip-gateway/sip/dialog';
import type { Flow } from '@all-one/sip-gateway/sip/flow';
import type { MessageContent, SipRequest, SipResponse } from '@all-one/sip-gateway/sip/message';
import type { ServerTransaction } from '@all-one/sip-gateway/sip/server-transaction';
import { TransactionLayer } from '@all-one/sip-gateway/sip/transaction-layer';
import { answerChallenge, type SipCredentials } from './answer-challenge';
import {
  type ConnectionOptions,
  connectToGateway,
  type GatewayConnection,
} from './connect-to-gateway';

export interface UserAgentOptions extends ConnectionOptions, SipCredentials {
  displayName: string;
}

interface RequestListeners extends InviteListeners {
  /** Called for the first request, and again for the one with credentials. */
  onSend?(request: SipRequest): void;
}

/** Sends and receives a fake phone's SIP messages, and answers digest challenges. */
export class FakeUserAgent {
  /** Receives each message in either direction, and returns false to drop it. */
  filterMessage: (text: string) => boolean = () => true;
  private readonly transactions: TransactionLayer;
  private connection?: GatewayConnection;

  constructor(
    private readonly options: UserAgentOptions,
    onRequest: (transaction: ServerTransaction) => void,
  ) {
    this.transactions = new TransactionLayer(systemClock, onRequest);
  }

  async start(): Promise<void> {
    this.connection = await connectToGateway(this.options, (data) => {
      if (this.filterMessage(data.toString())) {
        this.transactions.receiveMessage(data, this.getFlow());
      }
    });
  }

  stop(): void {
    this.transactions.stop();
    this.connection?.close();
  }

  getFlow(): Flow {
    if (!this.connection) throw new Error('The user agent has not been started');
    const { flow } = this.connection;
    return {
      ...flow,
      sendData: (data) => {
        if (this.filterMessage(data.toString())) flow.sendData(data);
      },
    };
  }

  /** Without `dialledNumber`, addresses the gateway itself, as REGISTER does. */
  createDialog(dialledNumber?: string): Dialog {
    const { gateway, sipUsername, displayName } = this.options;
    const domain = `${gateway.address}:${gateway.port}`;
    const createUri = (user: string): string => `sip:${encodeURIComponent(user)}@${domain}`;
    return {
      callId: randomUUID(),
      localParty: {
        name: JSON.stringify(displayName),
        uri: createUri(sipUsername),
        params: { tag: randomUUID() },
      },
      remoteParty: { uri: createUri(dialledNumber ?? sipUsername), params: {} },
      remoteTarget: dialledNumber ? createUri(dialledNumber) : `sip:${domain}`,
      route: undefined,
      localSequenceNumber: 0,
      flow: this.getFlow(),
    };
  }

  /** Resolves with the final response, or with null after a timeout. */
  sendRequest(request: SipRequest, listeners?: RequestListeners): Promise<SipResponse | null> {
    listeners?.onSend?.(request);
    return this.transactions.sendRequest(request, this.getFlow(), listeners);
  }

  async sendAuthenticatedRequest(
    dialog: Dialog,
    method: string,
    content: MessageContent = {},
    listeners?: RequestListeners,
  ): Promise<SipResponse | null> {
    const request = createRequest(dialog, method, content);
    const response = await this.sendRequest(request, listeners);
    if (response?.status !== 401) return response;
    const authorization = answerChallenge(this.options, request, response);
    const headers = { ...content.headers, authorization };
    return this.sendRequest(createRequest(dialog, method, { ...content, headers }), listeners);
  }
}
