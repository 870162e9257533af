import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import {
  createSecureServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
  type Http2Session,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { ApnsSettings } from '@all-one/server/infrastructure/apns-provider';
import { jwtVerify } from 'jose';
import { generateLoopbackCertificate } from '../loopback-certificate';
import { type ApnsRequest, FAKE_BUNDLE_ID, findRequestError } from './apns-request-rules';

const HOST = '127.0.0.1';
const KEY_ID = 'FAKEKEYID1';
const TEAM_ID = 'FAKETEAMID';
/** Every other reason has status 400. */
const STATUS_BY_REASON: Record<string, number> = {
  InvalidProviderToken: 403,
  MethodNotAllowed: 405,
  Unregistered: 410,
  PayloadTooLarge: 413,
  ServiceUnavailable: 503,
};

/** Speaks the APNs provider API on loopback, delivers nothing, and records what it accepts. */
export class FakeApnsServer {
  /** Oldest first. */
  readonly pushes: ApnsRequest[] = [];
  /** A push to one of these tokens is refused with the token's reason, such as `Unregistered`. */
  readonly failureReasonByToken = new Map<string, string>();

  private readonly signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly sessions = new Set<Http2Session>();
  private readonly server = createSecureServer()
    .on('session', (session) => this.sessions.add(session))
    .on('request', (request, response) => {
      this.answerRequest(request, response).catch((error: Error) => response.destroy(error));
    });

  constructor(private readonly onPush?: (push: ApnsRequest) => void) {}

  /** Returns the settings with which a server reaches this fake. */
  async start(): Promise<ApnsSettings> {
    const { key, cert } = await generateLoopbackCertificate();
    this.server.setSecureContext({ key, cert });
    await once(this.server.listen(0, HOST), 'listening');

    const signingKey = this.signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
    return {
      token: { key: signingKey, keyId: KEY_ID, teamId: TEAM_ID },
      bundleId: FAKE_BUNDLE_ID,
      endpoint: { address: HOST, port: this.getPort(), ca: [cert] },
    };
  }

  async stop(): Promise<void> {
    for (const session of this.sessions) session.destroy();
    await new Promise((resolve) => this.server.close(resolve));
  }

  /** Refuses connections until `whileStopped` has finished. */
  async restart(whileStopped: () => Promise<void>): Promise<void> {
    const port = this.getPort();
    await this.stop();
    await whileStopped();
    await once(this.server.listen(port, HOST), 'listening');
  }

  private getPort(): number {
    return (this.server.address() as AddressInfo).port;
  }

  private async answerRequest(
    request: Http2ServerRequest,
    response: Http2ServerResponse,
  ): Promise<void> {
    const push: ApnsRequest = {
      pushToken: request.url.replace('/3/device/', ''),
      headers: request.headers,
      payload: JSON.parse(await text(request)) as ApnsRequest['payload'],
    };
    const reason = (await this.isAuthorized(request.headers.authorization))
      ? (findRequestError(push) ?? this.failureReasonByToken.get(push.pushToken))
      : 'InvalidProviderToken';
    if (reason) {
      response.writeHead(STATUS_BY_REASON[reason] ?? 400).end(JSON.stringify({ reason }));
      return;
    }
    this.pushes.push(push);
    this.onPush?.(push);
    response.end();
  }

  private isAuthorized(authorization = ''): Promise<boolean> {
    const options = { algorithms: ['ES256'], issuer: TEAM_ID, maxTokenAge: '1h' };
    return jwtVerify(
      authorization.replace('bearer ', ''),
      this.signingKeys.publicKey,
      options,
    ).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
      () => false,
    );
  }
}
