import { findConversationProfile, listMessageReaders, type LocalMessage } from '@all-one/client';
import type { Conversation, Profile } from '@all-one/protocol';
import { formatDayAndTime } from '../../../ui/time-format';

export interface MemberSection {
  title: string;
  members: { profile: Profile; emoji?: string }[];
}

/** Returns one line each for when the message was sent, was edited and disappears. */
export function formatMessageTimes(message: LocalMessage, nowMs: number): string {
  const times = {
    Sent: message.createdAt,
    Edited: message.editedAt,
    Disappears: message.expiresAt,
  };
  return Object.entries(times)
    .flatMap(([label, time]) => (time ? `${label}: ${formatDayAndTime(time, nowMs)}` : []))
    .join('\n');
}

/** Lists who reacted and, for the sender only, who has and has not read the message. */
export function listMemberSections(
  message: LocalMessage,
  conversation: Conversation,
): MemberSection[] {
  const readers = listMessageReaders(conversation, message);
  const recipients = conversation.members.filter(
    ({ id, joinedSequence }) =>
      message.isOwn && id !== message.senderId && joinedSequence < (message.sequence ?? 0),
  );
  const listRecipients = (hasRead: boolean): MemberSection['members'] =>
    recipients
      .filter((member) => readers.includes(member) === hasRead)
      .map((profile) => ({ profile }));
  const reactions = message.reactions.flatMap(({ userId, emoji }) => {
    const profile = findConversationProfile(conversation, userId);
    return profile ? { profile, emoji } : [];
  });

  return [
    { title: 'Reactions', members: reactions },
    { title: 'Read by', members: listRecipients(true) },
    { title: 'Sent to', members: listRecipients(false) },
  ].filter((section) => section.members.length > 0);
}
