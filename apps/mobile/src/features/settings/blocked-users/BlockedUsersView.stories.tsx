import type { ComponentProps, ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { LONG_NAME_PROFILE, SAM } from '../../conversations/conversation.fixtures';
import { BlockedUsersView } from './BlockedUsersView';

function Example(props: Partial<ComponentProps<typeof BlockedUsersView>>): ReactElement {
  return (
    <BlockedUsersView
      blockedUsers={undefined}
      hasFailed={false}
      isUnblocking={false}
      onUnblock={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Default: Story = () => <Example blockedUsers={[LONG_NAME_PROFILE, SAM]} />;

export const Empty: Story = () => <Example blockedUsers={[]} />;

export const Loading: Story = () => <Example />;

export const Failed: Story = () => <Example hasFailed />;
