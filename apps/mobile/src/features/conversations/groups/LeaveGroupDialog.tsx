import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { getDisplayName } from '../../users/display-name';
import { isGroupOwner } from './group-owner';

interface LeaveGroupDialogProps extends ConfirmationState {
  conversation: Conversation;
  currentUserId: string;
}

export function LeaveGroupDialog({
  conversation,
  currentUserId,
  ...dialogProps
}: LeaveGroupDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title={`Leave ${conversation.title}?`}
      description={describeLeaving(conversation, currentUserId)}
      confirmLabel="Leave"
      isDestructive
    />
  );
}

function describeLeaving(conversation: Conversation, currentUserId: string): string {
  // Members are ordered by joining time, which is also the server's order of succession.
  const successor = conversation.members.find((member) => member.id !== currentUserId);
  if (!successor) return "You're the last member, so the group and its messages will be deleted.";

  const consequence = 'The group and its messages will be removed from your devices.';
  return isGroupOwner(conversation, currentUserId)
    ? `${getDisplayName(successor)} will become the owner. ${consequence}`
    : consequence;
}
