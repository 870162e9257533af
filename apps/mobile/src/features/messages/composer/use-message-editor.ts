import type { LocalMessage } from '@all-one/client';
import { useState } from 'react';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { ComposerInput } from './ComposerView';

interface EditInput extends ComposerInput {
  hasChanges: boolean;
}

/** Returns the input that edits `message`, or null without one. The draft is left as it is. */
export function useMessageEditor(
  message: LocalMessage | null,
  onFinish: () => void,
): EditInput | null {
  const { messages } = useSession();
  const showErrorToast = useErrorToast();
  const [edit, setEdit] = useState<{ messageId: string; text: string } | null>(null);
  if (edit && edit.messageId !== message?.id) setEdit(null);
  if (!message) return null;

  const originalText = message.body ?? '';
  const text = edit?.text ?? originalText;
  const hasChanges = text.trim() !== originalText;
  return {
    text,
    hasChanges,
    onChangeText: (newText) => setEdit({ messageId: message.id, text: newText }),
    onSubmit() {
      if (hasChanges) messages.editMessage(message, text).then(onFinish, showErrorToast);
      else onFinish();
    },
  };
}
