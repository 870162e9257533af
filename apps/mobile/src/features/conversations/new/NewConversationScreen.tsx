import type { ReactElement } from 'react';
import { NewConversationView } from './NewConversationView';
import { useNewConversation } from './use-new-conversation';

export function NewConversationScreen(): ReactElement {
  return <NewConversationView {...useNewConversation()} />;
}
