import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { SosView, type SosViewProps } from './SosView';

function Example(props: Partial<SosViewProps>): ReactElement {
  return (
    <SosView
      circleName="Family"
      remainingSeconds={4}
      isSending={false}
      onSend={ignoreEvent}
      onClose={ignoreEvent}
      {...props}
    />
  );
}

export const Countdown: Story = () => <Example />;

export const Sending: Story = () => <Example isSending />;

export const NotSent: Story = () => <Example error={OFFLINE_MESSAGE} />;
