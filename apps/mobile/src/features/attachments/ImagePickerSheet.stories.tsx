import { PermissionDialog } from '../../session/PermissionDialog';
import { Screen } from '../../ui/Screen';
import { ignoreEvent, type Story } from '../../ui/story';
import { ImageSourceSheet } from './ImageSourceSheet';

export const Sources: Story = () => (
  <Screen>
    <ImageSourceSheet
      isOpen
      title="Profile photo"
      canRemove
      onSelect={ignoreEvent}
      onClose={ignoreEvent}
    />
  </Screen>
);

export const PermissionDenied: Story = () => (
  <Screen>
    <PermissionDialog permission="camera" isOpen onClose={ignoreEvent} />
  </Screen>
);
