import { ignoreEvent, type Story } from '../../../ui/story';
import { LONG_NAME_PROFILE, MAYA, SAM } from '../../conversations/conversation.fixtures';
import { BlockDialogView } from '../BlockDialogView';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../contact.fixtures';
import { ReportSheetView } from '../ReportSheetView';
import { RemoveContactDialog } from './RemoveContactDialog';

const OPEN_SHEET = { isOpen: true, isSending: false, onSend: ignoreEvent, onClose: ignoreEvent };

export const Block: Story = () => <BlockDialogView {...OPEN_DIALOG} profile={SAM} />;

export const BlockFailed: Story = () => (
  <BlockDialogView {...OPEN_DIALOG} profile={LONG_NAME_PROFILE} error={OFFLINE_MESSAGE} />
);

export const RemoveContact: Story = () => <RemoveContactDialog {...OPEN_DIALOG} profile={MAYA} />;

export const Report: Story = () => <ReportSheetView {...OPEN_SHEET} profile={SAM} />;

export const ReportFailed: Story = () => (
  <ReportSheetView {...OPEN_SHEET} profile={SAM} error={OFFLINE_MESSAGE} />
);
