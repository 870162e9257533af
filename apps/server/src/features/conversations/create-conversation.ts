import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type CreateConversationRequest,
  type CreateGroupRequest,
} from '@all-one/protocol';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import type { ServerContext } from '../../infrastructure/server-context';
import { getAttachmentForOwner } from '../attachments/attachment-service';
import { saveContact } from '../contacts/contact-repository';
import {
  publishConversationChange,
  updateMembershipRow,
} from '../memberships/membership-repository';
import { addSystemMessage } from '../messages/system-messages';
import { getCurrentUser } from '../users/user-repository';
import { insertMembers, type NewMember, prepareInvitees } from './invitees';

/** Inserts nothing if another conversation has `values.directKey`. */
async function insertConversation(
  transaction: Transaction,
  values: Insertable<Tables['conversations']> & { id: string },
  creatorId: string,
  invitees: NewMember[],
): Promise<void> {
  const { defaultTtlSeconds } = await getCurrentUser(transaction, creatorId);
  const row = await transaction
    .insertInto('conversations')
    .values({ ...values, defaultTtlSeconds })
    .onConflict((conflict) => conflict.column('directKey').doNothing())
    .returning(['id as conversationId', 'revision'])
    .executeTakeFirst();
  if (!row) return;

  const role = values.type === 'group' ? 'owner' : 'member';
  await insertMembers(transaction, { ...row, userId: creatorId }, [
    { userId: creatorId, role, isAccepted: true },
    ...invitees,
  ]);
  await publishConversationChange(transaction, values.id);
}

async function findOrCreateDirectConversation(
  context: ServerContext,
  creatorId: string,
  peerId: string,
): Promise<string> {
  const { clock, database } = context;
  const directKey = [creatorId, peerId].sort().join(' ');
  const idQuery = database
    .selectFrom('conversations')
    .select('id')
    .where('directKey', '=', directKey);
  const existingConversation = await idQuery.executeTakeFirst();
  if (existingConversation) return existingConversation.id;

  // A blocked creator also gets a conversation, so the block stays silent. The peer sees no message.
  const invitees = await prepareInvitees(context, creatorId, [peerId]);
  await database.transaction().execute(async (transaction) => {
    const values = { id: randomUUID(), type: 'direct', directKey, createdAt: clock.now() } as const;
    await insertConversation(transaction, values, creatorId, invitees);
    await saveContact(transaction, {
      ownerId: creatorId,
      contactId: peerId,
      isAddedByNumber: false,
    });
  });
  // A concurrent request may have created the conversation first.
  return (await idQuery.executeTakeFirstOrThrow()).id;
}

async function createGroup(
  context: ServerContext,
  creatorId: string,
  { memberIds, title, photoId }: CreateGroupRequest,
): Promise<string> {
  const id = randomUUID();
  const now = context.clock.now();
  const invitees = await prepareInvitees(context, creatorId, memberIds);
  const members = invitees.filter((invitee) => !invitee.isBlocked);

  await context.database.transaction().execute(async (transaction) => {
    if (photoId) await getAttachmentForOwner(transaction, photoId, creatorId);
    await insertConversation(
      transaction,
      { id, type: 'group', title, photoId, createdAt: now },
      creatorId,
      members,
    );
    await addSystemMessage(
      transaction,
      { conversationId: id, userId: creatorId },
      { type: 'group_created' },
      now,
    );
  });
  return id;
}

/** Creates the pinned conversation of `userId` with the assistant, and returns its id. */
export async function createAssistantConversation(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string> {
  const row = await transaction
    .insertInto('conversations')
    .values({ type: 'assistant', createdAt: now })
    .returning(['id as conversationId', 'revision'])
    .executeTakeFirstOrThrow();
  const creator = { ...row, userId };
  await insertMembers(transaction, creator, [{ userId, role: 'member', isAccepted: true }]);
  await updateMembershipRow(transaction, creator, { isPinned: true });
  await publishConversationChange(transaction, row.conversationId);
  return row.conversationId;
}

/** Returns the conversation's id. Two users have at most one direct conversation. */
export async function createConversation(
  context: ServerContext,
  creatorId: string,
  request: CreateConversationRequest,
): Promise<string> {
  if (request.memberIds.includes(creatorId)) {
    throw new ApiError('invalid_request', 'memberIds must not include the caller');
  }
  return request.type === 'direct'
    ? findOrCreateDirectConversation(context, creatorId, request.memberIds[0])
    : createGroup(context, creatorId, request);
}
