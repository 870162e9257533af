import { type Clock, systemClock } from '@all-one/common';
import {
  MAX_TITLE_LENGTH,
  parseRequest,
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@all-one/protocol';
import { Cache } from '../cache/cache';
import { findValue, saveValue } from '../cache/value-store';
import { deleteFilesExcept } from '../files/delete-files-except';
import type { ClientPlatform } from '../platform';
import { Session } from '../session';
import { HttpClient, parseResponse } from '../transport/http-client';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentials';
import { RevocationQueue } from './revocation-queue';

/** The client's entry point: creates the device's `Session`. Create one per process. */
export class AuthClient {
  private readonly revocations: RevocationQueue;

  constructor(
    private readonly platform: ClientPlatform,
    private readonly clock: Clock = systemClock,
  ) {
    this.revocations = new RevocationQueue(platform, clock);
    platform.network.subscribe(() => this.revocations.flushInBackground());
  }

  /**
   * Opens the stored session without waiting for the network, or returns null if there is none.
   * Rejects, and erases nothing, if the device's storage is unreadable.
   */
  async restoreSession(): Promise<Session | null> {
    const credentials = await loadCredentials(this.platform.secureStorage);
    if (credentials) {
      const cache = await Cache.open(this.platform.sqlite);
      // The iOS keychain outlives an uninstall, so credentials can exist without their cache.
      if (await findValue(cache.sql, 'currentUser')) return this.startSession(credentials, cache);
      await cache.close();
    }
    await this.eraseDevice();
    return null;
  }

  async requestSignInCode(serverUrl: string, email: string): Promise<void> {
    await this.createHttpClient(serverUrl).sendRequest({
      method: 'POST',
      path: '/v1/auth/codes',
      body: parseRequest(signInCodeRequestSchema, { email }),
    });
  }

  async signIn(serverUrl: string, email: string, code: string): Promise<Session> {
    const deviceName = Array.from(this.platform.deviceName).slice(0, MAX_TITLE_LENGTH).join('');
    const response = await this.createHttpClient(serverUrl).sendRequest({
      method: 'POST',
      path: '/v1/auth/sessions',
      body: parseRequest(signInRequestSchema, { email, code, deviceName }),
    });
    const { user, ...tokens } = parseResponse(signInResponseSchema, response);
    const credentials = { ...tokens, serverUrl, userId: user.id, receivedAt: this.clock.now() };

    await this.eraseDevice();
    const cache = await Cache.open(this.platform.sqlite);
    await saveValue(cache.sql, 'currentUser', user);
    await saveCredentials(this.platform.secureStorage, credentials);
    return this.startSession(credentials, cache);
  }

  /** Signs out and deletes the cache and files. Requires that no session is open. */
  async eraseDevice(): Promise<void> {
    const { secureStorage, sqlite, files } = this.platform;
    // Credentials are deleted first, so that the next start completes an interrupted erasure.
    const credentials = await loadCredentials(secureStorage);
    if (credentials) await this.revocations.addRevocation(credentials);
    await deleteCredentials(secureStorage);
    this.revocations.flushInBackground();

    await sqlite.deleteDatabase();
    await deleteFilesExcept(files, 'uploads', []);
    await deleteFilesExcept(files, 'downloads', []);
  }

  private async startSession(credentials: Credentials, cache: Cache): Promise<Session> {
    this.revocations.flushInBackground();
    const session = new Session({
      platform: this.platform,
      clock: this.clock,
      http: this.createHttpClient(credentials.serverUrl),
      credentials,
      cache,
      serverTimeOffsetMs: (await findValue(cache.sql, 'serverTimeOffsetMs')) ?? 0,
      eraseDevice: () => this.eraseDevice(),
    });
    session.start();
    return session;
  }

  private createHttpClient(serverUrl: string): HttpClient {
    return new HttpClient(serverUrl, this.platform.network, this.clock);
  }
}
