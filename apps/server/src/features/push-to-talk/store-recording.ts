import { parseJson } from '@all-one/common';
import {
  ApiError,
  recordedPacketSchema,
  recordingHeaderSchema,
  type RecordingHeader,
} from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { createVoiceAttachment, deleteUnusedUpload } from '../attachments/attachment-service';
import { getQuotableMessage } from '../messages/compose-message';
import type { MessageWriter } from '../messages/message-writer';
import { sendMessage } from '../messages/send-message';

/** Listeners have heard the audio, so a `replyToId` that cannot be quoted drops only the quote. */
async function findQuotedMessageId(
  context: ServerContext,
  { senderId, conversationId, replyToId }: RecordingHeader,
): Promise<string | null> {
  if (!replyToId) return null;
  try {
    return (await getQuotableMessage(context, senderId, conversationId, replyToId)).id;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** Turns a media server's recording into a voice message. Storing it again changes nothing. */
export async function storeRecording(
  context: ServerContext,
  messageWriter: MessageWriter,
  jsonLines: string,
): Promise<void> {
  const [headerLine = '', ...packetLines] = jsonLines.split('\n');
  const header = parseJson(recordingHeaderSchema, headerLine);
  if (!header) throw new ApiError('invalid_request', 'The first line is not a recording header');
  // A media server that crashed leaves a truncated last line.
  const packets = packetLines.flatMap((line) => parseJson(recordedPacketSchema, line) ?? []);

  const { messageId, conversationId, senderId, sipEndpointLabel } = header;
  // A SIP endpoint cannot choose a TTL, so the conversation's default applies.
  const ttlSeconds = sipEndpointLabel ? undefined : header.ttlSeconds;
  await context.rateLimiter.consumeLimit('uploads', senderId);
  const source = { format: 'opus', packets } as const;
  const attachment = await createVoiceAttachment(context, senderId, source, sipEndpointLabel);
  try {
    await sendMessage(context, messageWriter, {
      id: messageId,
      conversationId,
      senderId,
      kind: 'voice',
      body: null,
      attachment,
      systemEvent: null,
      replyToId: await findQuotedMessageId(context, header),
      isForwarded: false,
      ttlSeconds,
    });
  } finally {
    // A refused or repeated upload must leave no copy that outlives the message.
    await deleteUnusedUpload(context.database, attachment.id);
  }
}
