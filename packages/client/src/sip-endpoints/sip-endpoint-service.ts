import {
  type CreateSipEndpointRequest,
  type GroupSipSettings,
  groupSipSettingsSchema,
  type SipEndpointDetail,
  sipEndpointDetailSchema,
  type SipEndpointList,
  sipEndpointListSchema,
  type SipEndpointWithPassword,
  sipEndpointWithPasswordSchema,
  type UpdateSipEndpointRequest,
} from '@all-one/protocol';
import { ignoreNotFound } from '../errors';
import type { ApiClient } from '../transport/api-client';

const ENDPOINTS_PATH = '/v1/sip-endpoints';

/** The user's SIP endpoints and their groups' numbers. Nothing is stored on the device. */
export class SipEndpointService {
  constructor(private readonly api: ApiClient) {}

  fetchEndpoints(): Promise<SipEndpointList> {
    return this.api.getResource(sipEndpointListSchema, ENDPOINTS_PATH);
  }

  /** Returns null if the endpoint has been deleted. */
  fetchEndpoint(endpointId: string): Promise<SipEndpointDetail | null> {
    return this.api.findResource(sipEndpointDetailSchema, `${ENDPOINTS_PATH}/${endpointId}`);
  }

  createEndpoint(body: CreateSipEndpointRequest): Promise<SipEndpointWithPassword> {
    const request = { method: 'POST', path: ENDPOINTS_PATH, body } as const;
    return this.api.fetchJson(sipEndpointWithPasswordSchema, request);
  }

  updateEndpoint(endpointId: string, body: UpdateSipEndpointRequest): Promise<SipEndpointDetail> {
    const path = `${ENDPOINTS_PATH}/${endpointId}`;
    return this.api.fetchJson(sipEndpointDetailSchema, { method: 'PATCH', path, body });
  }

  resetPassword(endpointId: string): Promise<SipEndpointWithPassword> {
    const path = `${ENDPOINTS_PATH}/${endpointId}/password`;
    return this.api.fetchJson(sipEndpointWithPasswordSchema, { method: 'POST', path });
  }

  async deleteEndpoint(endpointId: string): Promise<void> {
    const path = `${ENDPOINTS_PATH}/${endpointId}`;
    await this.api.sendRequest({ method: 'DELETE', path }).catch(ignoreNotFound);
  }

  fetchGroupSettings(conversationId: string): Promise<GroupSipSettings> {
    return this.api.getResource(groupSipSettingsSchema, `/v1/conversations/${conversationId}/sip`);
  }

  setGroupHasNumber(conversationId: string, hasNumber: boolean): Promise<GroupSipSettings> {
    return this.api.fetchJson(groupSipSettingsSchema, {
      method: hasNumber ? 'PUT' : 'DELETE',
      path: `/v1/conversations/${conversationId}/sip/number`,
    });
  }

  setEndpointPermitted(
    conversationId: string,
    endpointId: string,
    isPermitted: boolean,
  ): Promise<GroupSipSettings> {
    return this.api.fetchJson(groupSipSettingsSchema, {
      method: isPermitted ? 'PUT' : 'DELETE',
      path: `/v1/conversations/${conversationId}/sip/endpoints/${endpointId}`,
    });
  }
}
