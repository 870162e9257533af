import type { ServerContext } from '../../infrastructure/server-context';
import { getStorageKey } from '../attachments/attachment-files';
import { createMp3Attachment } from '../attachments/attachment-service';
import type { Speech } from './alexa/alexa-answer';
import type { AlexaClient } from './alexa/alexa-client';
import { answerRequest, failRequest, type Reply } from './finish-request';
import { type AssistantRequest, deleteRequest } from './request-repository';
import { measureSpeech, synthesizeSpeech } from './speech/process-speech';

/** Returns the audio for Recognize, or null if the user has deleted the message or its history. */
async function consumeRequestAudio(
  { database, storage }: ServerContext,
  messageId: string,
): Promise<Buffer | null> {
  const message = await database
    .selectFrom('messages')
    .select(['body', 'attachmentId'])
    .where('id', '=', messageId)
    .where('expiresAt', 'is', null)
    .executeTakeFirst();
  // Alexa has no public event for text.
  if (message?.body) return synthesizeSpeech(message.body);
  if (!message?.attachmentId) return null;

  const storageKey = getStorageKey(message.attachmentId, 'speech');
  const audio = await storage.readFile(storageKey);
  if (!audio) throw new Error(`storageKey=${storageKey} has no file`);
  await storage.deleteFile(storageKey);
  return audio;
}

async function createReply(
  context: ServerContext,
  userId: string,
  { mp3, transcript }: Speech,
): Promise<Reply> {
  const attachment = await createMp3Attachment(context, userId, mp3, await measureSpeech(mp3));
  return { attachment, body: transcript };
}

/** Sends a started request to Alexa, and stores the replies. */
export async function executeRequest(
  context: ServerContext,
  client: AlexaClient,
  request: AssistantRequest,
): Promise<void> {
  const audio = await consumeRequestAudio(context, request.messageId);
  if (!audio) {
    await deleteRequest(context.database, request.messageId);
    return;
  }

  const speeches = await client.recognizeSpeech(audio);
  if (speeches.length === 0) return failRequest(context, request, 'no_answer');
  const replies = await Promise.all(
    speeches.map((speech) => createReply(context, request.userId, speech)),
  );
  await answerRequest(context, request, replies);
  await client.acknowledgeSpeeches(speeches);
}
