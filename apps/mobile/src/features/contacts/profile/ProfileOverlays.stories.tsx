import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { LONG_NAME_PROFILE, MAYA, SAM } from '../../conversations/conversation.fixtures';
import { BlockDialogView } from '../BlockDialogView';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../contact.fixtures';
import { ReportSheetView } from '../ReportSheetView';
import { useReportForm } from '../use-report-form';
import { RemoveContactDialog } from './RemoveContactDialog';

function ExampleReportSheet({ error }: { error?: string }): ReactElement {
  return (
    <ReportSheetView
      isOpen
      profile={SAM}
      control={useReportForm().control}
      isSending={false}
      error={error}
      onSend={ignoreEvent}
      onClose={ignoreEvent}
    />
  );
}

export const Block: Story = () => <BlockDialogView {...OPEN_DIALOG} profile={SAM} />;

export const BlockFailed: Story = () => (
  <BlockDialogView {...OPEN_DIALOG} profile={LONG_NAME_PROFILE} error={OFFLINE_MESSAGE} />
);

export const RemoveContact: Story = () => <RemoveContactDialog {...OPEN_DIALOG} profile={MAYA} />;

export const Report: Story = () => <ExampleReportSheet />;

export const ReportFailed: Story = () => <ExampleReportSheet error={OFFLINE_MESSAGE} />;
