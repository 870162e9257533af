import { constants, type Http2ServerResponse, type Http2Session } from 'node:http2';
import { SECOND_MS } from '@all-one/protocol';
import { answerSpeech } from './answer-speech';
import {
  encodeDirective,
  encodeSpeak,
  MULTIPART_HEADERS,
  MULTIPART_START,
} from './encode-directives';
import type { ReceivedEvent } from './read-event';

export const EXPECT_SPEECH_TIMEOUT_MS = 8 * SECOND_MS;

type NamedEvent<Name> = Extract<ReceivedEvent, { name: Name }>;

export interface EventResponse {
  status: 200 | 202 | 204;
  parts?: Buffer[];
}

/** What the fake voice service knows about one linked device. */
export class FakeAlexaDevice {
  /** The well-formed events that have arrived, oldest first. */
  readonly events: ReceivedEvent[] = [];
  connectionCount = 0;
  private session: Http2Session | undefined;
  private downchannel: Http2ServerResponse | undefined;
  /** A device that reported its capabilities before this fake started is assumed to have captions. */
  private hasCaptions = true;

  isConnected(session = this.session): boolean {
    return session === this.session && session?.destroyed === false;
  }

  /** A second connection ends the first. */
  openDownchannel(response: Http2ServerResponse): void {
    this.session?.destroy();
    this.session = response.stream.session;
    this.downchannel = response;
    this.connectionCount += 1;
    response.writeHead(200, MULTIPART_HEADERS).write(MULTIPART_START);
  }

  writeToDownchannel(part: Buffer): void {
    this.downchannel?.write(part);
  }

  /** Resolves once the client has handled all that was sent before the call. */
  async waitForDelivery(): Promise<void> {
    // A ping overtakes queued frames, so only the second one follows them.
    await new Promise((resolve) => this.session?.ping(resolve));
    await new Promise((resolve) => this.session?.ping(resolve));
  }

  sendGoAway(): Promise<void> {
    this.session?.goaway(constants.NGHTTP2_NO_ERROR);
    return this.waitForDelivery();
  }

  async answerEvent(event: ReceivedEvent, otherGatewayUrl: string | null): Promise<EventResponse> {
    switch (event.name) {
      case 'Alexa.ApiGateway.VerifyGateway':
        return this.verifyGateway(otherGatewayUrl);
      case 'Alexa.Discovery.AddOrUpdateReport':
        return this.recordCapabilities(event);
      case 'SpeechRecognizer.Recognize':
        return this.recognizeSpeech(event);
      default:
        return { status: 204 };
    }
  }

  private verifyGateway(gateway: string | null): EventResponse {
    this.hasCaptions = false;
    if (!gateway) return { status: 204 };
    const header = { namespace: 'Alexa.ApiGateway', name: 'SetGateway' };
    return { status: 200, parts: [encodeDirective(header, { gateway })] };
  }

  private recordCapabilities({
    payload,
    eventCorrelationToken,
  }: NamedEvent<'Alexa.Discovery.AddOrUpdateReport'>): EventResponse {
    this.hasCaptions = payload.endpoints[0].capabilities.some(
      (capability) => capability.interface === 'SpeechSynthesizer' && capability.version === '1.3',
    );
    const header = { namespace: 'Alexa', name: 'EventProcessed', eventCorrelationToken };
    setImmediate(() => this.writeToDownchannel(encodeDirective(header)));
    return { status: 202 };
  }

  private async recognizeSpeech({
    audio,
    dialogRequestId,
    payload,
  }: NamedEvent<'SpeechRecognizer.Recognize'>): Promise<EventResponse> {
    if (audio.every((byte) => byte === 0)) return { status: 204 };
    const { sentences, followUpInitiator: initiator } = await answerSpeech(
      audio,
      payload.initiator,
    );
    const parts = await Promise.all(
      sentences.map((sentence) => encodeSpeak(sentence, dialogRequestId, this.hasCaptions)),
    );
    if (initiator) {
      const header = { namespace: 'SpeechRecognizer', name: 'ExpectSpeech', dialogRequestId };
      parts.push(
        encodeDirective(header, { timeoutInMilliseconds: EXPECT_SPEECH_TIMEOUT_MS, initiator }),
      );
    }
    return { status: 200, parts };
  }
}
