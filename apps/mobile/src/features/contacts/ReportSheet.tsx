import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../session/use-async-action';
import { useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import { ReportSheetView } from './ReportSheetView';
import { useReportForm, type ReportValues } from './use-report-form';

interface ReportSheetProps {
  profile: Profile;
  isOpen: boolean;
  /** Called on dismissal, and after the report is sent. */
  onClose: () => void;
}

export function ReportSheet({ profile, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { contacts } = useSession();
  const showToast = useToast();
  // The form is outside the sheet, whose content unmounts when it closes.
  const { control, handleSubmit, reset } = useReportForm();
  const reportAction = useAsyncAction(async (values: ReportValues) => {
    await contacts.reportUser({ ...values, userId: profile.id });
    showToast('Report sent');
    reset();
    onClose();
  });

  function cancelReport(): void {
    reportAction.clearError();
    onClose();
  }

  return (
    <ReportSheetView
      profile={profile}
      isOpen={isOpen}
      control={control}
      isSending={reportAction.isPending}
      error={reportAction.errorMessage}
      onSend={() => void handleSubmit(reportAction.runAction)()}
      onClose={cancelReport}
    />
  );
}
