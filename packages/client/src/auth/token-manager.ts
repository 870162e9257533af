import type { Clock } from '@all-one/common';
import { ACCESS_TOKEN_TTL_MS, hasErrorCode, MINUTE_MS, tokensSchema } from '@all-one/protocol';
import { SessionClosedError } from '../errors';
import type { SecureStorage } from '../platform';
import { type HttpClient, parseResponse } from '../transport/http-client';
import { type Credentials, saveCredentials } from './credentials';

// The margin keeps the token from expiring during a long upload, which would be sent again.
const REFRESH_AGE_MS = ACCESS_TOKEN_TTL_MS - MINUTE_MS;

export interface TokenManagerOptions {
  http: HttpClient;
  secureStorage: SecureStorage;
  clock: Clock;
  /** Called when the server refuses the refresh token. A network error never calls it. */
  onRevoked(): void;
}

/** Supplies a valid access token, with one refresh at a time. */
export class TokenManager {
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private credentials: Credentials,
    private readonly options: TokenManagerOptions,
  ) {}

  /** Calls `send`. If the server refuses the token, refreshes it and calls `send` once more. */
  async runWithAccessToken<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    this.assertOpen();
    const ageMs = Math.abs(this.options.clock.now() - this.credentials.receivedAt);
    if (ageMs > REFRESH_AGE_MS) await this.refreshTokens();

    const { accessToken } = this.credentials;
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      if (accessToken === this.credentials.accessToken) await this.refreshTokens();
      return send(this.credentials.accessToken);
    }
  }

  /** Prevents further requests, and a pending refresh from storing credentials after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  private async exchangeRefreshToken(): Promise<void> {
    const response = await this.options.http
      .sendRequest({
        method: 'POST',
        path: '/v1/auth/tokens',
        body: { refreshToken: this.credentials.refreshToken },
      })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        if (!this.isClosed) this.options.onRevoked();
        throw new SessionClosedError('The server refused the refresh token');
      });
    this.assertOpen();

    const tokens = parseResponse(tokensSchema, response);
    const credentials = { ...this.credentials, ...tokens, receivedAt: this.options.clock.now() };
    // Stored before use: the server accepts only the current and the previous refresh token.
    await saveCredentials(this.options.secureStorage, credentials);
    this.credentials = credentials;
  }

  private assertOpen(): void {
    if (this.isClosed) throw new SessionClosedError('The token manager is closed');
  }
}
