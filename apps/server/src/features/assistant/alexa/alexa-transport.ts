import { addMilliseconds, type WallClock } from '@all-one/node-service';
import { MINUTE_MS } from '@all-one/protocol';
import { AlexaConnection } from './alexa-connection';
import type { AccessToken, AlexaDevice } from './alexa-device';
import { LinkExpiredError, StreamRefusedError, TokenRejectedError } from './alexa-errors';
import type { AlexaEvent } from './alexa-events';
import { connectDevice } from './connect-device';
import type { MimePart } from './multipart-parser';

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

/**
 * Sends one device's events, and renews its access token and connection on demand. Calls must not
 * overlap, which also limits the device to one token refresh at a time.
 */
export class AlexaTransport {
  private accessToken: AccessToken | null = null;
  private connection: AlexaConnection | null = null;
  private isClosed = false;

  constructor(
    private readonly device: AlexaDevice,
    private readonly clock: WallClock,
  ) {}

  /** Tries once more only if Alexa certainly did not process the first attempt. */
  async sendEvent(event: AlexaEvent): Promise<MimePart[]> {
    try {
      return await this.attemptEvent(event);
    } catch (error) {
      if (error instanceof TokenRejectedError) return this.retryWithNewToken(event);
      if (!(error instanceof StreamRefusedError)) throw error;
      this.connection?.close();
      return this.attemptEvent(event);
    }
  }

  /** Fails the event in progress, and all later ones. */
  close(): void {
    this.isClosed = true;
    this.connection?.close();
  }

  private async retryWithNewToken(event: AlexaEvent): Promise<MimePart[]> {
    this.accessToken = null;
    try {
      return await this.attemptEvent(event);
    } catch (error) {
      throw error instanceof TokenRejectedError ? new LinkExpiredError(error.message) : error;
    }
  }

  private async attemptEvent(event: AlexaEvent): Promise<MimePart[]> {
    const accessToken = await this.getAccessToken();
    const connection = this.connection?.isUsable()
      ? this.connection
      : await connectDevice(this.device, (url) => this.openConnection(url, accessToken));
    return connection.sendEvent(event);
  }

  /** A connection uses one access token, so a refresh closes it. */
  private async getAccessToken(): Promise<string> {
    const requiredExpiry = addMilliseconds(this.clock.now(), TOKEN_EXPIRY_MARGIN_MS);
    if (!this.accessToken || this.accessToken.expiresAt <= requiredExpiry) {
      this.connection?.close();
      this.accessToken = await this.device.requestAccessToken();
    }
    return this.accessToken.value;
  }

  private async openConnection(gatewayUrl: string, accessToken: string): Promise<AlexaConnection> {
    if (this.isClosed) throw new Error('The transport is closed');
    this.connection?.close();
    this.connection = new AlexaConnection(gatewayUrl, accessToken);
    await this.connection.openDownchannel();
    return this.connection;
  }
}
