import type { SipEndpoint } from '@all-one/protocol';

export interface EndpointFormParams {
  /** Omitted for a new endpoint. */
  endpoint?: Pick<SipEndpoint, 'id' | 'label' | 'allowedIps'>;
  focusedField: 'label' | 'allowedIps';
}

export type SipParamList = {
  SipEndpointList: undefined;
  SipEndpointForm: EndpointFormParams;
  /** The password exists only in this route, so leaving the screen discards it. */
  SipEndpointDetail: { endpointId: string; password?: string };
  GroupSipSettings: { conversationId: string };
};
