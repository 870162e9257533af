import type { Member } from '@all-one/protocol';
import { sql } from 'kysely';
import { matchAnyId, type Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildBlockCondition } from '../contacts/block-service';
import type { Membership } from '../memberships/membership-access';
import { lockExistingUsers } from '../users/user-repository';

export interface NewMember {
  userId: string;
  role: Member['role'];
  /** False makes the conversation a request for this member. */
  isAccepted: boolean;
}

export interface Invitee extends NewMember {
  isBlocked: boolean;
}

/**
 * Decides how each of `userIds` joins: at once if the inviter is their contact, otherwise by
 * request. An invitation that makes any request counts once against the inviter's daily limit.
 */
export async function prepareInvitees(
  { database, rateLimiter }: ServerContext,
  inviterId: string,
  userIds: string[],
): Promise<Invitee[]> {
  const { rows } = await sql<{ userId: string; isContact: boolean; isBlocked: boolean }>`
    SELECT user_id,
      EXISTS (SELECT FROM contacts WHERE owner_id = user_id AND contact_id = ${inviterId}) AS is_contact,
      ${buildBlockCondition(inviterId, sql`user_id`)} AS is_blocked
    FROM unnest(${[...new Set(userIds)]}::uuid[]) AS user_id
  `.execute(database);

  if (rows.some((row) => !row.isContact)) {
    await rateLimiter.consumeLimit('conversationRequests', inviterId);
  }
  return rows.map(({ userId, isContact, isBlocked }) => ({
    userId,
    role: 'member',
    isAccepted: isContact && !isBlocked,
    isBlocked,
  }));
}

/** Adds members to a locked conversation. They see only what follows `inviter.revision`. */
export async function insertMembers(
  transaction: Transaction,
  inviter: Pick<Membership, 'conversationId' | 'userId' | 'revision'>,
  members: NewMember[],
): Promise<void> {
  const { conversationId, revision } = inviter;
  const userIds = members.map((member) => member.userId);
  await lockExistingUsers(transaction, userIds);
  await transaction
    .insertInto('memberships')
    .values(
      members.map(({ userId, role, isAccepted }) => ({
        conversationId,
        userId,
        role,
        isAccepted,
        inviterId: inviter.userId,
        joinedSequence: revision,
        historyStartSequence: revision,
      })),
    )
    .execute();
  await transaction
    .deleteFrom('formerMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', matchAnyId(userIds))
    .execute();
}
