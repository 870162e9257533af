import type { Member } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../../ui/ConfirmationDialog';
import { getDisplayName } from '../../../users/display-name';

export function RemoveMemberDialog({
  member,
  ...dialogProps
}: ConfirmationState & { member: Member }): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title={`Remove ${getDisplayName(member)}?`}
      description="They lose access to the group and its messages right away."
      confirmLabel="Remove"
      isDestructive
    />
  );
}
