import type { KeyObject } from 'node:crypto';
import { type Clock, NetworkError, parseJson } from '@all-one/common';
import { deriveKey, signToken } from '@all-one/node-service';
import {
  ApiError,
  type AuthenticatedSipEndpoint,
  errorBodySchema,
  MINUTE_MS,
  type RoomAccess,
  roomAccessSchema,
  SECOND_MS,
  SIP_GATEWAY_KEY_PURPOSE,
  SIP_STATUS_TIMEOUT_MS,
  type SipAuthenticationRequest,
  sipAuthenticationResponseSchema,
  type SipDialRequest,
  type SipDialResponse,
  sipDialResponseSchema,
  type SipRejectionReport,
  type SipSessionFailure,
  type SipSessionStatus,
  sipSessionStatusSchema,
} from '@all-one/protocol';
import type { Config } from './config';

/** Allows for a difference between this machine's clock and the server's. */
const TOKEN_TTL_MS = 5 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = SIP_STATUS_TIMEOUT_MS + 5 * SECOND_MS;

/** The client of the server's API for gateways. It throws `NetworkError` or `ApiError`. */
export class ServerApi {
  private readonly tokenKey: KeyObject;

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
  ) {
    this.tokenKey = deriveKey(config.SIP_SECRET, SIP_GATEWAY_KEY_PURPOSE);
  }

  /** Returns null for a wrong username, password or address, and for a disabled endpoint. */
  async authenticateEndpoint(
    request: SipAuthenticationRequest,
  ): Promise<AuthenticatedSipEndpoint | null> {
    const response = await this.sendRequest('POST', '/authentications', request);
    return sipAuthenticationResponseSchema.parse(response).endpoint;
  }

  async reportRejection(report: SipRejectionReport): Promise<void> {
    await this.sendRequest('POST', '/rejections', report);
  }

  async dialNumber(request: SipDialRequest): Promise<SipDialResponse> {
    return sipDialResponseSchema.parse(await this.sendRequest('POST', '/sessions', request));
  }

  /** Resolves once the state differs from `knownState`, or after `SIP_STATUS_TIMEOUT_MS`. */
  async waitForStatus(sessionId: string, knownState: string): Promise<SipSessionStatus> {
    const path = `/sessions/${sessionId}?knownState=${knownState}`;
    return sipSessionStatusSchema.parse(await this.sendRequest('GET', path));
  }

  async fetchRoomAccess(sessionId: string): Promise<RoomAccess> {
    return roomAccessSchema.parse(await this.sendRequest('POST', `/sessions/${sessionId}/room`));
  }

  async endSession(sessionId: string, failure: SipSessionFailure): Promise<void> {
    await this.sendRequest('POST', `/sessions/${sessionId}/end`, { failure });
  }

  private async sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    const token = await signToken({}, this.tokenKey, new Date(this.clock.now() + TOKEN_TTL_MS));
    function throwNetworkError(reason: unknown): never {
      throw new NetworkError(`${method} ${path} at SERVER_URL failed: ${String(reason)}`);
    }
    const response = await fetch(`${this.config.SERVER_URL}/internal/sip${path}`, {
      method,
      headers: { authorization: `Bearer ${token}` },
      body: body && new Blob([JSON.stringify(body)], { type: 'application/json' }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(throwNetworkError);
    const text = await response.text().catch(throwNetworkError);
    if (response.ok) return text ? JSON.parse(text) : null;

    const errorBody = parseJson(errorBodySchema, text);
    if (!errorBody) throwNetworkError(`status=${response.status}`);
    if (errorBody.code === 'unauthorized') {
      throwNetworkError("SIP_SECRET or this machine's time differs from the server's");
    }
    throw ApiError.fromBody(errorBody);
  }
}
