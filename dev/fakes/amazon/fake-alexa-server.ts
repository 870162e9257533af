import { EventEmitter, once } from 'node:events';
import {
  constants,
  createServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
  type Http2Session,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { MULTIPART_END, MULTIPART_HEADERS, MULTIPART_START } from './encode-directives';
import { type EventResponse, FakeAlexaDevice } from './fake-alexa-device';
import type { FakeTokenIssuer } from './fake-token-issuer';
import { readEvent } from './read-event';

function sendException(
  response: Http2ServerResponse,
  status: number,
  code: string,
  description: string | null = null,
): void {
  const header = { namespace: 'System', name: 'Exception' };
  response.writeHead(status).end(JSON.stringify({ header, payload: { code, description } }));
}

function rejectToken(response: Http2ServerResponse, status = 403): void {
  sendException(response, status, 'UNAUTHORIZED_REQUEST_EXCEPTION');
  response.stream.session?.close();
}

function sendEventResponse(response: Http2ServerResponse, { status, parts }: EventResponse): void {
  if (!parts) return void response.writeHead(status).end();
  const body = Buffer.concat([Buffer.from(MULTIPART_START), ...parts, Buffer.from(MULTIPART_END)]);
  response.writeHead(status, MULTIPART_HEADERS).end(body);
}

const FAULTS = {
  rejectToken,
  rejectTokenWith401: (response) => rejectToken(response, 401),
  throttle: (response) => sendException(response, 429, 'THROTTLING_EXCEPTION'),
  failInternally: (response) => sendException(response, 500, 'INTERNAL_SERVICE_EXCEPTION'),
  refuseStream: (response) => response.stream.close(constants.NGHTTP2_REFUSED_STREAM),
  dropConnection: (response) => response.stream.session?.destroy(),
  truncateResponse: (response) =>
    response
      .writeHead(200, MULTIPART_HEADERS)
      .write(MULTIPART_START, () => response.stream.session?.destroy()),
} satisfies Record<string, (response: Http2ServerResponse) => unknown>;

/** `stall` delays the answer until `endStall` is called. */
export type AlexaFault = keyof typeof FAULTS | 'stall';

/** Speaks the Alexa Voice Service's protocol on loopback, as HTTP/2 without TLS. */
export class FakeAlexaServer {
  /** Each Recognize takes the first of these in place of its answer. */
  readonly faults: AlexaFault[] = [];
  /** While true, every request gets status 503. */
  isUnavailable = false;
  /** If set, VerifyGateway sends devices to this gateway. */
  otherGatewayUrl: string | null = null;
  /** The total time spent on recognition and on speaking answers. */
  processingTimeMs = 0;

  private readonly devicesBySerialNumber = new Map<string, FakeAlexaDevice>();
  private readonly sessions = new Set<Http2Session>();
  private readonly stallEvents = new EventEmitter();
  private readonly server = createServer()
    .on('session', (session) => this.sessions.add(session))
    .on('request', (request, response) => {
      this.answerRequest(request, response).catch((error: Error) => response.destroy(error));
    });

  constructor(private readonly tokens: FakeTokenIssuer) {}

  /** Returns the gateway's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    for (const session of this.sessions) session.destroy();
    await new Promise((resolve) => this.server.close(resolve));
  }

  getDevice(serialNumber: string): FakeAlexaDevice {
    const device = this.devicesBySerialNumber.get(serialNumber) ?? new FakeAlexaDevice();
    this.devicesBySerialNumber.set(serialNumber, device);
    return device;
  }

  endStall(): void {
    this.stallEvents.emit('end');
  }

  private async answerRequest(
    request: Http2ServerRequest,
    response: Http2ServerResponse,
  ): Promise<void> {
    if (this.isUnavailable) return void response.writeHead(503).end();
    const accessToken = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const grant = await this.tokens.findGrant('access', accessToken);
    if (!grant) return rejectToken(response);

    const device = this.getDevice(grant.serialNumber);
    switch (`${request.method} ${request.url}`) {
      case 'GET /v20160207/directives':
        return device.openDownchannel(response);
      case 'POST /v20160207/events':
        return this.answerEvent(device, request, response);
      default:
        response.writeHead(404).end();
    }
  }

  private async answerEvent(
    device: FakeAlexaDevice,
    request: Http2ServerRequest,
    response: Http2ServerResponse,
  ): Promise<void> {
    const refuseEvent = (reason: unknown): void =>
      sendException(response, 400, 'INVALID_REQUEST_EXCEPTION', String(reason));
    if (!device.isConnected(request.stream.session)) return refuseEvent('No downchannel is open');
    const event = await readEvent(request).catch(refuseEvent);
    if (!event) return;
    device.events.push(event);

    const fault = event.name === 'SpeechRecognizer.Recognize' && this.faults.shift();
    if (fault === 'stall') await once(this.stallEvents, 'end');
    else if (fault) return void FAULTS[fault](response);

    const startTimeMs = performance.now();
    const eventResponse = await device.answerEvent(event, this.otherGatewayUrl);
    this.processingTimeMs += performance.now() - startTimeMs;
    sendEventResponse(response, eventResponse);
  }
}
