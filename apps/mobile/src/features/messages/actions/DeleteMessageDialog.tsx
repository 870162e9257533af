import type { ReactElement } from 'react';
import { ConfirmationDialog } from '../../../ui/ConfirmationDialog';
import type { MessageProps } from '../message-context';

const SENT_MESSAGE_TEXTS = {
  title: 'Delete this message?',
  description: "It will be removed for everyone in this chat. You can't undo this.",
  confirmLabel: 'Delete for everyone',
};

const UNSENT_MESSAGE_TEXTS = {
  title: 'Discard this message?',
  description: "It hasn't been sent yet, and won't be.",
  confirmLabel: 'Discard',
};

interface DeleteMessageDialogProps extends MessageProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteMessageDialog({
  message,
  ...dialogProps
}: DeleteMessageDialogProps): ReactElement {
  const texts = message.sequence === null ? UNSENT_MESSAGE_TEXTS : SENT_MESSAGE_TEXTS;
  return <ConfirmationDialog {...dialogProps} {...texts} isDestructive />;
}
