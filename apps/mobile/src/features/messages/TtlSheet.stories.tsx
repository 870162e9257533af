import { ignoreEvent, type Story } from '../../ui/story';
import { ExampleConversation } from './ExampleConversation.fixtures';
import { TtlSheet } from './TtlSheet';

export const Open: Story = () => (
  <ExampleConversation>
    <TtlSheet
      isOpen
      title="Disappearing messages"
      description="New messages vanish for everyone this long after they're sent."
      value={3600}
      onSelect={ignoreEvent}
      onClose={ignoreEvent}
    />
  </ExampleConversation>
);
