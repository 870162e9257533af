import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { getConversationTitle } from '../conversation-title';

interface DeleteConversationDialogProps extends ConfirmationState {
  conversation: Conversation;
  currentUserId: string;
}

export function DeleteConversationDialog({
  conversation,
  currentUserId,
  ...dialogProps
}: DeleteConversationDialogProps): ReactElement {
  const peerName = getConversationTitle(conversation, currentUserId);
  return (
    <ConfirmationDialog
      {...dialogProps}
      title="Delete this chat?"
      description={`Its messages will be deleted from all your devices. ${peerName} keeps their copy.`}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
