import { ignoreEvent, type Story } from '../../ui/story';
import { ConversationTtlSheet } from './ConversationTtlSheet';
import { ExampleConversation } from './ExampleConversation.fixtures';

export const Open: Story = () => (
  <ExampleConversation>
    <ConversationTtlSheet isOpen value={3600} onSelect={ignoreEvent} onClose={ignoreEvent} />
  </ExampleConversation>
);
