import { ignoreEvent, type Story } from '../../ui/story';
import { ConversationTtlSheet } from './ConversationTtlSheet';
import { ExampleConversation } from './ExampleConversation.fixtures';
import { MAYA_CONVERSATION } from './message.fixtures';

export const Open: Story = () => (
  <ExampleConversation
    conversation={{ ...MAYA_CONVERSATION, defaultTtlSeconds: 3600 }}
    header={{ onlineCount: 1 }}
  >
    <ConversationTtlSheet isOpen value={3600} onSelect={ignoreEvent} onClose={ignoreEvent} />
  </ExampleConversation>
);
