import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConversationSettingsSection } from '../../conversations/info/ConversationSettingsSection';
import { useConversationSettings } from '../../conversations/info/use-conversation-settings';

export function DirectConversationSettings(props: { conversation: Conversation }): ReactElement {
  return <ConversationSettingsSection {...useConversationSettings(props.conversation)} />;
}
