import type { SipEndpoint } from '@all-one/protocol';

export interface EndpointEdit {
  endpoint: Pick<SipEndpoint, 'id' | 'label' | 'allowedIps'>;
  mode: 'rename' | 'addAddresses';
}

export type SipParamList = {
  SipEndpointList: undefined;
  /** Without parameters, the form creates an endpoint. */
  SipEndpointForm: EndpointEdit | undefined;
  /** The password exists only in this route, so leaving the screen discards it. */
  SipEndpointDetail: { endpointId: string; password?: string };
  GroupSipSettings: { conversationId: string };
};
