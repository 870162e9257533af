import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OMAR, PRIYA } from '../../conversations/conversation.fixtures';
import { LARGE_CIRCLE } from '../circle.fixtures';
import { CircleConsentView, type CircleConsentViewProps } from './CircleConsentView';

function Example(props: Partial<CircleConsentViewProps>): ReactElement {
  return (
    <CircleConsentView
      name="Weekend hikers"
      members={[PRIYA, OMAR]}
      isAccepting={false}
      isDeclining={false}
      onAccept={ignoreEvent}
      onDecline={ignoreEvent}
      onOpenProfile={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const FromContact: Story = () => <Example inviter={PRIYA} />;

export const FullCircle: Story = () => (
  <Example
    name={LARGE_CIRCLE.name}
    members={LARGE_CIRCLE.members}
    error={getFailureMessage('circle_full')}
  />
);
