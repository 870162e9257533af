import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ExampleConversationList } from '../../conversations/list/ExampleConversationList.fixtures';
import { PermissionSheet, type PermissionSheetProps } from './PermissionSheet';

function Example(props: Pick<PermissionSheetProps, 'permission'>): ReactElement {
  return (
    <>
      <ExampleConversationList />
      <PermissionSheet {...props} isOpen onAllow={ignoreEvent} onClose={ignoreEvent} />
    </>
  );
}

export const Notifications: Story = () => <Example permission="notifications" />;

export const BatteryExemption: Story = () => <Example permission="batteryExemption" />;
