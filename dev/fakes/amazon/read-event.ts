import type { Http2ServerRequest } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import createFormParser from 'busboy';
import { z } from 'zod';
import { FAKE_PRODUCT } from './fake-token-issuer';

const REQUIRED_INTERFACES = ['Alexa.ApiGateway', 'InteractionModel', 'SpeechRecognizer'];
const BYTES_PER_SAMPLE = 2;

const capabilitySchema = z.object({
  type: z.literal('AlexaInterface'),
  interface: z.string().refine((name) => name !== 'Alexa.Discovery'),
  version: z.string(),
});

const endpointSchema = z.object({
  endpointId: z.string().startsWith(`${FAKE_PRODUCT.clientId}::${FAKE_PRODUCT.productId}::`),
  friendlyName: z.string(),
  description: z.string(),
  manufacturerName: z.string(),
  displayCategories: z.array(z.string()).min(1),
  registration: z.object({
    productId: z.literal(FAKE_PRODUCT.productId),
    deviceSerialNumber: z.string(),
  }),
  capabilities: z
    .array(capabilitySchema)
    .refine((list) =>
      REQUIRED_INTERFACES.every((name) => list.some((item) => item.interface === name)),
    ),
});

const contextSchema = z.array(
  z.object({
    header: z.object({ namespace: z.string(), name: z.string() }),
    payload: z.object({}),
  }),
);

const metadataSchema = z.object({
  context: z.unknown().optional(),
  event: z.object({
    header: z.looseObject({ namespace: z.string(), name: z.string(), messageId: z.uuid() }),
    payload: z.looseObject({}),
  }),
});

/** An event's header fields, beside its payload, context and audio. */
const eventSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(['Alexa.ApiGateway.VerifyGateway', 'SpeechRecognizer.ExpectSpeechTimedOut']),
  }),
  z.object({ name: z.literal('System.SynchronizeState'), context: contextSchema }),
  z.object({
    name: z.enum(['SpeechSynthesizer.SpeechStarted', 'SpeechSynthesizer.SpeechFinished']),
    payload: z.object({ token: z.string().min(1) }),
  }),
  z.object({
    name: z.literal('Alexa.Discovery.AddOrUpdateReport'),
    payloadVersion: z.literal('3'),
    eventCorrelationToken: z.string(),
    payload: z.object({
      scope: z.object({ type: z.literal('BearerToken'), token: z.string().startsWith('Atza|') }),
      endpoints: z.tuple([endpointSchema]),
    }),
  }),
  z.object({
    name: z.literal('SpeechRecognizer.Recognize'),
    dialogRequestId: z.uuid(),
    context: contextSchema,
    payload: z.object({
      profile: z.enum(['CLOSE_TALK', 'NEAR_FIELD', 'FAR_FIELD']),
      format: z.literal('AUDIO_L16_RATE_16000_CHANNELS_1'),
      initiator: z.looseObject({ type: z.string() }).optional(),
    }),
    audio: z.instanceof(Buffer).refine((audio) => audio.length % BYTES_PER_SAMPLE === 0),
  }),
]);
export type ReceivedEvent = z.infer<typeof eventSchema>;

/** Returns the form's parts in order, each under its name and content type. */
async function readForm(
  request: Http2ServerRequest,
): Promise<Map<string, string | Promise<Buffer>>> {
  const body = await buffer(request);
  const parts = new Map<string, string | Promise<Buffer>>();
  const parser = createFormParser({ headers: request.headers })
    .on('field', (name, text, { mimeType }) => parts.set(`${name} ${mimeType}`, text))
    .on('file', (name, file, { mimeType }) =>
      // The parser reports a truncated file too.
      parts.set(
        `${name} ${mimeType}`,
        buffer(file).catch(() => Buffer.alloc(0)),
      ),
    );
  await pipeline([body], parser);
  return parts;
}

/** Rejects if the request breaks a documented rule of the Alexa Voice Service. */
export async function readEvent(request: Http2ServerRequest): Promise<ReceivedEvent> {
  const parts = await readForm(request);
  const [firstPartName, json] = [...parts][0] ?? [];
  if (firstPartName !== 'metadata application/json' || typeof json !== 'string') {
    throw new Error('The first part must have name=metadata and type=application/json');
  }

  const { context, event } = metadataSchema.parse(JSON.parse(json));
  return eventSchema.parse({
    ...event.header,
    name: `${event.header.namespace}.${event.header.name}`,
    payload: event.payload,
    context,
    audio: await parts.get('audio application/octet-stream'),
  });
}
