import type { Typist } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { getFirstName } from '../users/first-name';

/** Returns null if nobody types in `conversation`. `typists` may include other conversations'. */
export function getTypingLabel(conversation: Conversation, typists: Typist[]): string | null {
  const names = typists
    .filter((typist) => typist.conversationId === conversation.id)
    .flatMap((typist) => conversation.members.filter((member) => member.id === typist.userId))
    .map(getFirstName);

  if (names.length === 0) return null;
  if (conversation.type === 'direct') return 'typing…';
  if (names.length > 2) return `${names.length} people are typing…`;
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`;
}
