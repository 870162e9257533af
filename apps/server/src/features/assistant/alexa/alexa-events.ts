import { randomUUID } from 'node:crypto';
import type { AlexaSettings } from '../../../infrastructure/alexa-settings';

const PRODUCT_NAME = 'All One Messenger';

/** Captions need SpeechSynthesizer 1.3. Discovery requires the others. */
export const CAPABILITIES = [
  { interface: 'Alexa.ApiGateway', version: '1.0' },
  { interface: 'InteractionModel', version: '1.2' },
  { interface: 'SpeechRecognizer', version: '2.3' },
  { interface: 'SpeechSynthesizer', version: '1.3' },
  { interface: 'System', version: '2.0', configurations: { locales: ['en-US'] } },
].map((capability) => ({ type: 'AlexaInterface', ...capability }));

/** The phone plays the speech, so this client's synthesizer is always idle. */
const IDLE_CONTEXT = [
  {
    header: { namespace: 'SpeechSynthesizer', name: 'SpeechState' },
    payload: { token: '', offsetInMilliseconds: 0, playerActivity: 'FINISHED' },
  },
];

export const PRESS_AND_HOLD_INITIATOR = { type: 'PRESS_AND_HOLD', payload: {} };

export interface AlexaEvent {
  header: { namespace: string; name: string; [field: string]: string };
  payload: object;
  context?: object[];
  audio?: Buffer;
}

export const VERIFY_GATEWAY_EVENT: AlexaEvent = {
  header: { namespace: 'Alexa.ApiGateway', name: 'VerifyGateway' },
  payload: {},
};

export const SYNCHRONIZE_STATE_EVENT: AlexaEvent = {
  header: { namespace: 'System', name: 'SynchronizeState' },
  payload: {},
  context: IDLE_CONTEXT,
};

export const EXPECT_SPEECH_TIMED_OUT_EVENT: AlexaEvent = {
  header: { namespace: 'SpeechRecognizer', name: 'ExpectSpeechTimedOut' },
  payload: {},
};

interface CapabilityReport {
  deviceSerialNumber: string;
  accessToken: string;
  eventCorrelationToken: string;
}

export function createCapabilityReportEvent(
  { clientId, productId }: AlexaSettings,
  { deviceSerialNumber, accessToken, eventCorrelationToken }: CapabilityReport,
): AlexaEvent {
  const endpoint = {
    endpointId: [clientId, productId, deviceSerialNumber].join('::'),
    friendlyName: PRODUCT_NAME,
    description: PRODUCT_NAME,
    manufacturerName: PRODUCT_NAME,
    displayCategories: ['ALEXA_VOICE_ENABLED'],
    registration: { productId, deviceSerialNumber },
    capabilities: CAPABILITIES,
  };
  return {
    header: {
      namespace: 'Alexa.Discovery',
      name: 'AddOrUpdateReport',
      payloadVersion: '3',
      eventCorrelationToken,
    },
    payload: { scope: { type: 'BearerToken', token: accessToken }, endpoints: [endpoint] },
  };
}

export function createRecognizeEvent(
  dialogRequestId: string,
  initiator: object | undefined,
  audio: Buffer,
): AlexaEvent {
  return {
    header: { namespace: 'SpeechRecognizer', name: 'Recognize', dialogRequestId },
    payload: { profile: 'CLOSE_TALK', format: 'AUDIO_L16_RATE_16000_CHANNELS_1', initiator },
    context: IDLE_CONTEXT,
    audio,
  };
}

export function createSpeechEvent(
  name: 'SpeechStarted' | 'SpeechFinished',
  token: string,
): AlexaEvent {
  return { header: { namespace: 'SpeechSynthesizer', name }, payload: { token } };
}

/** Encodes `event` as `multipart/form-data`, with a new `messageId`. */
export function encodeEvent({ header, payload, context, audio }: AlexaEvent): {
  contentType: string;
  body: Buffer;
} {
  const boundary = randomUUID();
  const encodePart = (name: string, contentType: string, content: Buffer): Buffer[] => [
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; name="${name}"\r\n`),
    Buffer.from(`Content-Type: ${contentType}\r\n\r\n`),
    content,
    Buffer.from('\r\n'),
  ];
  const metadata = { context, event: { header: { ...header, messageId: randomUUID() }, payload } };
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: Buffer.concat([
      ...encodePart('metadata', 'application/json', Buffer.from(JSON.stringify(metadata))),
      ...(audio ? encodePart('audio', 'application/octet-stream', audio) : []),
      Buffer.from(`--${boundary}--\r\n`),
    ]),
  };
}
