import { EventEmitter, once } from 'node:events';
import {
  type ClientHttp2Session,
  type ClientHttp2Stream,
  connect,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { listDirectives } from './alexa-directives';
import { StreamRefusedError } from './alexa-errors';
import { type AlexaEvent, encodeEvent } from './alexa-events';
import { readResponseParts, waitForSuccess } from './alexa-response';
import { type MimePart, MultipartParser } from './multipart-parser';

const DIRECTIVES_PATH = '/v20160207/directives';
const EVENTS_PATH = '/v20160207/events';

/** One HTTP/2 connection to an Alexa gateway, with its downchannel. Events must not overlap. */
export class AlexaConnection {
  private readonly session: ClientHttp2Session;
  private readonly closeController = new AbortController();
  private readonly downchannelEvents = new EventEmitter();
  /** What the downchannel has delivered since the latest event was sent. */
  private downchannelParts: MimePart[] = [];
  private hasDownchannel = false;

  constructor(
    gatewayUrl: string,
    readonly accessToken: string,
  ) {
    this.session = connect(gatewayUrl)
      // Each open stream reports the same error.
      .on('error', () => undefined)
      .on('close', () => this.closeController.abort());
  }

  /** False once the gateway has sent GOAWAY, ended the downchannel or dropped the connection. */
  isUsable(): boolean {
    return this.hasDownchannel && !this.session.closed && !this.session.destroyed;
  }

  async openDownchannel(): Promise<void> {
    const stream = this.openStream({ ':method': 'GET', ':path': DIRECTIVES_PATH });
    const headers = await waitForSuccess(stream);
    const parser = new MultipartParser(headers['content-type']);
    const handleEnd = (): void => void (this.hasDownchannel = false);
    this.hasDownchannel = true;
    this.readDownchannel(stream, parser).then(handleEnd, handleEnd);
  }

  /** Returns the parts of the response, and those that the downchannel delivered meanwhile. */
  async sendEvent(event: AlexaEvent): Promise<MimePart[]> {
    const { contentType, body } = encodeEvent(event);
    const headers = { ':method': 'POST', ':path': EVENTS_PATH, 'content-type': contentType };
    this.downchannelParts = [];
    const responseParts = await readResponseParts(this.openStream(headers).end(body));
    return [...responseParts, ...this.downchannelParts];
  }

  /** Waits until the downchannel confirms the latest event. Rejects if the connection closes. */
  async waitForEventProcessed(eventCorrelationToken: string): Promise<void> {
    const isProcessed = (): boolean =>
      listDirectives(this.downchannelParts, 'Alexa.EventProcessed').some(
        ({ header }) => header.eventCorrelationToken === eventCorrelationToken,
      );
    while (!isProcessed()) {
      await once(this.downchannelEvents, 'data', { signal: this.closeController.signal });
    }
  }

  /** Also fails the event in progress. */
  close(): void {
    this.session.destroy(new Error('The client closed the connection before Alexa responded'));
  }

  private openStream(headers: OutgoingHttpHeaders): ClientHttp2Stream {
    if (this.session.closed) throw new StreamRefusedError('The gateway has closed the connection');
    return this.session.request({ ...headers, authorization: `Bearer ${this.accessToken}` });
  }

  private async readDownchannel(stream: ClientHttp2Stream, parser: MultipartParser): Promise<void> {
    for await (const chunk of stream) {
      this.downchannelParts.push(...parser.parseChunk(chunk as Buffer));
      this.downchannelEvents.emit('data');
    }
  }
}
