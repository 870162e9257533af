import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConversationHeaderView } from './ConversationHeaderView';
import { useConversationHeader } from './use-conversation-header';

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactElement {
  return <ConversationHeaderView {...useConversationHeader(conversation)} />;
}
