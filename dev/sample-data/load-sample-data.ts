import { randomUUID } from 'node:crypto';
import { type Message, MINUTE_MS, type SendCommand } from '@all-one/protocol';
import {
  createImageAttachment,
  createVoiceAttachment,
} from '@all-one/server/features/attachments/attachment-service';
import { addContact } from '@all-one/server/features/contacts/contact-service';
import { createConversation } from '@all-one/server/features/conversations/create-conversation';
import { markConversationRead } from '@all-one/server/features/memberships/member-activity';
import { composeMessage } from '@all-one/server/features/messages/compose-message';
import { MessageWriter } from '@all-one/server/features/messages/message-writer';
import { sendMessage } from '@all-one/server/features/messages/send-message';
import { findOrCreateUser } from '@all-one/server/features/users/user-repository';
import { updateUser } from '@all-one/server/features/users/user-service';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';
import { loadSampleCall } from './load-sample-call';
import { synthesizeWhistle } from './sample-audio';
import { loadSampleCircles } from './sample-circles';
import {
  SAMPLE_CONVERSATIONS,
  type SampleConversation,
  type SampleMessage,
} from './sample-conversations';
import { drawScene } from './sample-images';
import { loadSampleSipEndpoint } from './sample-sip-endpoint';
import { ALEX, MUTUAL_CONTACTS, SAMPLE_USERS, type SampleUser } from './sample-users';

function createPastContext(context: ServerContext, minutesAgo: number): ServerContext {
  return { ...context, clock: { now: () => new Date(Date.now() - minutesAgo * MINUTE_MS) } };
}

async function getUserId(
  { clock, database }: ServerContext,
  { email }: SampleUser,
): Promise<string> {
  const user = await database
    .transaction()
    .execute((transaction) => findOrCreateUser(transaction, email, clock.now()));
  return user.id;
}

async function loadUser(context: ServerContext, user: SampleUser): Promise<void> {
  const { displayName, bio, avatarScene } = user;
  const userId = await getUserId(context, user);
  const avatar =
    avatarScene &&
    (await createImageAttachment(context, userId, await drawScene(avatarScene), 'avatar'));
  await updateUser(context.database, userId, { displayName, bio, avatarId: avatar?.id });
}

async function loadContacts(context: ServerContext): Promise<void> {
  const userIds = await Promise.all(MUTUAL_CONTACTS.map((user) => getUserId(context, user)));
  for (const ownerId of userIds) {
    for (const contactId of userIds.filter((userId) => userId !== ownerId)) {
      await addContact(context.database, { ownerId, contactId, isAddedByNumber: true });
    }
  }
}

async function loadAttachment(
  context: ServerContext,
  senderId: string,
  { scene, isVoice }: SampleMessage,
): Promise<Pick<SendCommand, 'kind' | 'attachmentId'>> {
  if (isVoice) {
    const { id } = await createVoiceAttachment(context, senderId, {
      format: 'wav',
      content: synthesizeWhistle(),
    });
    return { kind: 'voice', attachmentId: id };
  }
  if (!scene) return { kind: 'text' };
  const { id } = await createImageAttachment(context, senderId, await drawScene(scene), 'message');
  return { kind: 'image', attachmentId: id };
}

async function loadMessage(
  context: ServerContext,
  conversationId: string,
  sample: SampleMessage,
  replyToId: string | undefined,
): Promise<Message> {
  const senderId = await getUserId(context, sample.sender);
  const newMessage = await composeMessage(context, senderId, {
    type: 'message.send',
    conversationId,
    messageId: randomUUID(),
    ...(await loadAttachment(context, senderId, sample)),
    body: sample.body,
    replyToId,
  });
  // Only the message is backdated: an old upload would be deleted as unused before it is sent.
  const pastContext = createPastContext(context, sample.minutesAgo);
  const message = await sendMessage(pastContext, new MessageWriter(pastContext), newMessage);
  await markConversationRead(context.database, senderId, {
    type: 'conversation.read',
    conversationId,
    sequence: message.sequence,
  });
  return message;
}

async function loadConversation(
  context: ServerContext,
  { title, creator, invitees, messages, calls = [] }: SampleConversation,
): Promise<void> {
  const samples = [...messages, ...calls].sort(
    (first, second) => second.minutesAgo - first.minutesAgo,
  );
  const conversationId = await createConversation(
    createPastContext(context, Math.max(...samples.map((sample) => sample.minutesAgo))),
    await getUserId(context, creator),
    title
      ? {
          type: 'group',
          title,
          memberIds: await Promise.all(invitees.map((user) => getUserId(context, user))),
        }
      : { type: 'direct', memberIds: [await getUserId(context, invitees[0])] },
  );

  let previousMessage: Message | undefined;
  for (const sample of samples) {
    if ('caller' in sample) {
      const pastContext = createPastContext(context, sample.minutesAgo);
      const callerId = await getUserId(context, sample.caller);
      await loadSampleCall(pastContext, conversationId, callerId, sample.durationSeconds);
      continue;
    }
    const replyToId = sample.isReplyToPrevious ? previousMessage?.id : undefined;
    previousMessage = await loadMessage(context, conversationId, sample, replyToId);
  }
}

/** Fills a database that has no users, through the server's own functions. */
export async function loadSampleDataOnce(context: ServerContext): Promise<void> {
  if (await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  for (const user of SAMPLE_USERS) await loadUser(context, user);
  await loadContacts(context);
  await loadSampleCircles(createPastContext(context, 180));
  for (const conversation of SAMPLE_CONVERSATIONS) await loadConversation(context, conversation);
  await loadSampleSipEndpoint(context, await getUserId(context, ALEX));
}
