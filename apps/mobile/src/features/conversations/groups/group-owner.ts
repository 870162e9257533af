import type { Conversation } from '@all-one/protocol';

export function isGroupOwner(conversation: Conversation, userId: string): boolean {
  return conversation.members.some((member) => member.id === userId && member.role === 'owner');
}
