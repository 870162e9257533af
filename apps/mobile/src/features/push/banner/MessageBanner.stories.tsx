import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  createDirectConversation,
  MAYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { ExampleSettings } from '../../settings/ExampleSettings.fixtures';
import { MessageBanner, type MessageBannerProps } from './MessageBanner';

function Example(props: Partial<MessageBannerProps>): ReactElement {
  return (
    <>
      <ExampleSettings />
      <MessageBanner
        conversation={createDirectConversation(MAYA)}
        currentUserId={ALEX.id}
        title="Maya Lind"
        body="Coffee at ten?"
        onPress={ignoreEvent}
        onDismiss={ignoreEvent}
        {...props}
      />
    </>
  );
}

export const Direct: Story = () => <Example />;

export const LongGroupMessage: Story = () => (
  <Example
    conversation={TRAIL_CREW}
    title="Trail crew and everyone who joined the autumn hike"
    body="Jonas Okafor: The north road is closed until noon, so let's meet at the lower car park and walk up from there"
  />
);

export const RightToLeft: Story = () => <Example body="שלום Bob 123!" />;
