import type { KeyObject } from 'node:crypto';
import { addMilliseconds, signToken, type WallClock } from '@all-one/node-service';
import {
  type MediaServerClaims,
  mediaServerRegistrationSchema,
  MINUTE_MS,
  type RoomGrant,
  roomGrantListSchema,
  type RoomReport,
  SECOND_MS,
} from '@all-one/protocol';

/** Allows for a difference between this machine's clock and the server's. */
const TOKEN_TTL_MS = 5 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
/** The server answers an upload only after it has encoded the audio. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** The client of the server's internal API. */
export class ServerApi {
  constructor(
    readonly serverUrl: string,
    private readonly claims: MediaServerClaims,
    private readonly tokenKey: KeyObject,
    private readonly clock: WallClock,
  ) {}

  async createAuthorizationHeader(): Promise<{ authorization: string }> {
    const expiresAt = addMilliseconds(this.clock.now(), TOKEN_TTL_MS);
    return { authorization: `Bearer ${await signToken(this.claims, this.tokenKey, expiresAt)}` };
  }

  async checkHealth(): Promise<void> {
    await this.sendRequest('GET', '/health');
  }

  /** Returns the `registrationId`. */
  async sendHeartbeat(): Promise<string> {
    const text = await this.sendRequest('PUT', '/internal/media-server');
    return mediaServerRegistrationSchema.parse(JSON.parse(text)).registrationId;
  }

  /** Makes the server assign this process's rooms to another. */
  async unregister(): Promise<void> {
    await this.sendRequest('DELETE', '/internal/media-server');
  }

  /** Returns null if the room belongs to another media server. */
  async reportRoom(report: RoomReport): Promise<RoomGrant[] | null> {
    const body = new Blob([JSON.stringify(report)], { type: 'application/json' });
    const text = await this.sendRequest('POST', '/internal/room-reports', body);
    return roomGrantListSchema.parse(JSON.parse(text)).grants;
  }

  /** Resolves once the server has stored the voice message, or has refused it permanently. */
  async uploadRecording(content: Buffer<ArrayBuffer>): Promise<void> {
    const body = new Blob([content], { type: 'text/plain' });
    await this.sendRequest('POST', '/internal/recordings', body, UPLOAD_TIMEOUT_MS);
  }

  private async sendRequest(
    method: string,
    path: string,
    body?: Blob,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<string> {
    const headers = await this.createAuthorizationHeader();
    const response = await fetch(this.serverUrl + path, {
      method,
      body,
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status}: ${text}`);
    }
    return text;
  }
}
