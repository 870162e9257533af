import type { ReactElement } from 'react';
import { ignoreEvent, STORY_TIME_MS, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../../contacts/contact.fixtures';
import { CURRENT_DEVICE, OTHER_DEVICE } from './device.fixtures';
import { DevicesView, type DevicesViewProps } from './DevicesView';

const INACTIVE_DEVICE = {
  ...OTHER_DEVICE,
  id: 'inactive-device',
  name: 'Samsung Galaxy Tab S10 Ultra',
  lastActiveAt: '2026-04-09T12:00:00.000Z',
};

function Example(props: Partial<DevicesViewProps>): ReactElement {
  return (
    <DevicesView
      devices={[CURRENT_DEVICE, OTHER_DEVICE, INACTIVE_DEVICE]}
      nowMs={STORY_TIME_MS}
      revokeDialog={OPEN_DIALOG}
      onRevoke={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Default: Story = () => <Example />;

export const OneDevice: Story = () => <Example devices={[CURRENT_DEVICE]} />;

export const Loading: Story = () => <Example devices={undefined} />;

export const Offline: Story = () => <Example devices={undefined} error={OFFLINE_MESSAGE} />;

export const Stale: Story = () => <Example error={OFFLINE_MESSAGE} />;

export const Revoking: Story = () => <Example selectedDevice={OTHER_DEVICE} />;
