import type { ReactElement } from 'react';
import { Screen } from '../../../ui/Screen';
import { ignoreEvent, type Story } from '../../../ui/story';
import { CircleBanner, type CircleBannerProps } from './CircleBanner';

function Example(props: Partial<CircleBannerProps>): ReactElement {
  return (
    <Screen>
      <CircleBanner
        title="Family"
        body="Jonas Okafor arrived at School"
        eventType="arrived"
        onPress={ignoreEvent}
        onDismiss={ignoreEvent}
        {...props}
      />
    </Screen>
  );
}

export const Arrival: Story = () => <Example />;

export const Sos: Story = () => <Example body="Maya Lind sent an SOS" eventType="sosStarted" />;
