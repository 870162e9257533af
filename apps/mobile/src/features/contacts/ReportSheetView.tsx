import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { Sheet } from '../../ui/Sheet';
import { getDisplayName } from '../users/display-name';
import { ReportForm, type ReportFormProps } from './ReportForm';

interface ReportSheetViewProps extends ReportFormProps {
  profile: Profile;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheetView({
  profile,
  isOpen,
  onClose,
  ...formProps
}: ReportSheetViewProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={`Report ${getDisplayName(profile)}`}
      description="Your report goes to the person who runs this server. It includes no messages."
      onClose={onClose}
    >
      <ReportForm {...formProps} />
    </Sheet>
  );
}
