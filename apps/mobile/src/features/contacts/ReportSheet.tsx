import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../session/use-async-action';
import { useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import type { ReportValues } from './ReportForm';
import { ReportSheetView } from './ReportSheetView';

interface ReportSheetProps {
  profile: Profile;
  isOpen: boolean;
  /** Called on dismissal, and after the report is sent. */
  onClose: () => void;
}

export function ReportSheet({ profile, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { contacts } = useSession();
  const showToast = useToast();
  const report = useAsyncAction(async (values: ReportValues) => {
    await contacts.reportUser({ ...values, userId: profile.id });
    showToast('Report sent');
    onClose();
  });

  function cancelReport(): void {
    report.clearError();
    onClose();
  }

  return (
    <ReportSheetView
      profile={profile}
      isOpen={isOpen}
      isSending={report.isPending}
      error={report.errorMessage}
      onSend={report.runAction}
      onClose={cancelReport}
    />
  );
}
