import { PermissionDialog } from '../../session/PermissionDialog';
import { ignoreEvent, type Story } from '../../ui/story';
import { TRAIL_CREW } from '../conversations/conversation.fixtures';
import { ExampleConversation } from '../messages/ExampleConversation.fixtures';
import { GROUP_MESSAGES } from '../messages/history.fixtures';
import { ImageSourceSheet } from './ImageSourceSheet';

const SHEET_PROPS = { isOpen: true, onSelect: ignoreEvent, onClose: ignoreEvent };

export const Sources: Story = () => (
  <ExampleConversation>
    <ImageSourceSheet {...SHEET_PROPS} title="Add photos" canRemove={false} />
  </ExampleConversation>
);

export const Removable: Story = () => (
  <ExampleConversation conversation={TRAIL_CREW} messages={GROUP_MESSAGES}>
    <ImageSourceSheet {...SHEET_PROPS} title="Group photo" canRemove />
  </ExampleConversation>
);

export const PermissionDenied: Story = () => (
  <ExampleConversation>
    <PermissionDialog permission="camera" isOpen onClose={ignoreEvent} />
  </ExampleConversation>
);
