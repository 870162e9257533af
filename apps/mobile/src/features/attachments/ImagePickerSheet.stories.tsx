import { Screen } from '../../ui/Screen';
import { ignoreEvent, type Story } from '../../ui/story';
import { CameraPermissionDialog } from './CameraPermissionDialog';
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
    <CameraPermissionDialog isOpen onOpenSettings={ignoreEvent} onCancel={ignoreEvent} />
  </Screen>
);
