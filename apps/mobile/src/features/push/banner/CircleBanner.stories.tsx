import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ExampleConversationList } from '../../conversations/list/ExampleConversationList.fixtures';
import { CircleBanner, type CircleBannerProps } from './CircleBanner';

function Example(props: Partial<CircleBannerProps>): ReactElement {
  return (
    <>
      <ExampleConversationList />
      <CircleBanner
        title="Family"
        body="Jonas Okafor arrived at School"
        eventType="arrived"
        onPress={ignoreEvent}
        onDismiss={ignoreEvent}
        {...props}
      />
    </>
  );
}

export const Arrival: Story = () => <Example />;

export const Sos: Story = () => <Example body="Maya Lind sent an SOS" eventType="sosStarted" />;
