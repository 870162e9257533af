import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { GroupPlaceholderView, type GroupPlaceholderViewProps } from './GroupPlaceholderView';

function Example(props: Partial<GroupPlaceholderViewProps>): ReactElement {
  return (
    <GroupPlaceholderView
      hasMembershipEnded={false}
      hasFailed={false}
      onRetry={ignoreEvent}
      onOpenConversationList={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Loading: Story = () => <Example />;

export const Removed: Story = () => <Example hasMembershipEnded />;

export const Failed: Story = () => <Example hasFailed />;
