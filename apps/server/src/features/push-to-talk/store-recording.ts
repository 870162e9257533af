import { parseJson } from '@all-one/common';
import { ApiError, recordedPacketSchema, recordingHeaderSchema } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { createVoiceAttachment, deleteUnusedUpload } from '../attachments/attachment-service';
import type { MessageWriter } from '../messages/message-writer';
import { sendMessage } from '../messages/send-message';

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

  const { messageId, conversationId, senderId, ttlSeconds } = header;
  await context.rateLimiter.consumeLimit('uploads', senderId);
  const attachment = await createVoiceAttachment(context, senderId, { format: 'opus', packets });
  try {
    await sendMessage(context, messageWriter, {
      id: messageId,
      conversationId,
      senderId,
      kind: 'voice',
      body: null,
      attachment,
      systemEvent: null,
      replyToId: null,
      isForwarded: false,
      ttlSeconds,
    });
  } finally {
    // A refused or repeated upload must leave no copy that outlives the message.
    await deleteUnusedUpload(context.database, attachment.id);
  }
}
