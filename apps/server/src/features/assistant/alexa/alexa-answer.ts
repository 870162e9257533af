import { z } from 'zod';
import { listDirectives } from './alexa-directives';
import { convertCaptionToText } from './caption-text';
import type { MimePart } from './multipart-parser';

const speakPayloadSchema = z.object({
  url: z.string(),
  token: z.string(),
  caption: z
    .object({ type: z.literal('WEBVTT'), content: z.string() })
    .nullable()
    .catch(null),
});

const expectSpeechPayloadSchema = z.object({
  timeoutInMilliseconds: z.number(),
  initiator: z.looseObject({}).optional(),
});
export type ExpectedSpeech = z.infer<typeof expectSpeechPayloadSchema>;

/** The content of one Speak directive. */
export interface Speech {
  token: string;
  mp3: Buffer;
  transcript: string | null;
}

export interface AlexaAnswer {
  /** In playback order. Empty if Alexa says nothing. */
  speeches: Speech[];
  /** Set if Alexa has asked a follow-up question. */
  expectedSpeech: ExpectedSpeech | undefined;
}

function readSpeech(payload: unknown, parts: MimePart[]): Speech {
  const { url, token, caption } = speakPayloadSchema.parse(payload);
  const audioPart = parts.find(({ contentId }) => url === `cid:${contentId}`);
  if (!audioPart) throw new Error('The response lacks the audio of a Speak directive');
  const transcript = caption && convertCaptionToText(caption.content);
  return { token, mp3: audioPart.content, transcript };
}

/** Ignores the directives of other dialogs, and those that this client does not implement. */
export function readAnswer(parts: MimePart[], dialogRequestId: string): AlexaAnswer {
  const listPayloads = (qualifiedName: string): unknown[] =>
    listDirectives(parts, qualifiedName)
      .filter(({ header }) => (header.dialogRequestId || dialogRequestId) === dialogRequestId)
      .map(({ payload }) => payload);

  const [expectSpeechPayload] = listPayloads('SpeechRecognizer.ExpectSpeech');
  return {
    speeches: listPayloads('SpeechSynthesizer.Speak').map((payload) => readSpeech(payload, parts)),
    expectedSpeech: expectSpeechPayloadSchema.optional().parse(expectSpeechPayload),
  };
}
