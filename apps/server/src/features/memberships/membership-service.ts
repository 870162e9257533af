import type { UpdateMembershipRequest } from '@all-one/protocol';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishPresenceChange } from '../../infrastructure/events/publish-event';
import { saveContact } from '../contacts/contact-repository';
import { advanceReadSequence } from './member-activity';
import {
  assertNotAssistantConversation,
  getMembership,
  type Membership,
  runAsMember,
} from './membership-access';
import { publishConversationChange, updateMembershipRow } from './membership-repository';

/** Publishes the read sequence and the online state, which are hidden while isAccepted=false. */
async function completeAcceptance(transaction: Transaction, membership: Membership): Promise<void> {
  const { userId, inviterId, lastReadSequence } = membership;
  if (lastReadSequence > 0) await advanceReadSequence(transaction, membership, lastReadSequence);
  await publishPresenceChange(transaction, [userId]);
  if (membership.type === 'direct') {
    await saveContact(transaction, {
      ownerId: userId,
      contactId: inviterId,
      isAddedByNumber: false,
    });
  }
}

/** Accepts, mutes or pins a conversation for one member. */
export function updateMembership(
  database: Database,
  conversationId: string,
  userId: string,
  changes: UpdateMembershipRequest,
): Promise<void> {
  return runAsMember(database, conversationId, userId, async (transaction, membership) => {
    if (Object.keys(changes).length === 0) return;
    if (changes.isPinned === false) assertNotAssistantConversation(membership);
    await updateMembershipRow(transaction, membership, changes);
    await publishConversationChange(transaction, conversationId, [userId]);
    if (changes.isAccepted && !membership.isAccepted) {
      // A concurrent read can raise lastReadSequence until the update has locked the row.
      const acceptedMembership = await getMembership(transaction, conversationId, userId);
      await completeAcceptance(transaction, acceptedMembership);
    }
  });
}
