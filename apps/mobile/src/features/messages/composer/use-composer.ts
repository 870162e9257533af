import type { NewMessage } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useEffect } from 'react';
import { useSession } from '../../../session/use-session';
import type { ComposerTarget } from './composer-target';
import type { ComposerInput } from './ComposerView';
import { useDraftInput } from './use-draft-input';
import { useLiveTarget } from './use-live-target';
import { useMessageEditor } from './use-message-editor';

export type MessageContent = Pick<NewMessage, 'body' | 'image' | 'ttlSeconds'>;

export interface ComposerProps {
  conversation: Conversation;
  target: ComposerTarget | null;
  onClearTarget: () => void;
  onSent: () => void;
}

interface ComposerModel {
  input: ComposerInput;
  target: ComposerTarget | null;
  hasUnsavedEdit: boolean;
  /** Sends `content`, as a reply if one was started. */
  sendMessage: (content: MessageContent) => Promise<void>;
}

export function useComposer({
  conversation,
  onClearTarget,
  onSent,
  ...props
}: ComposerProps): ComposerModel {
  const conversationId = conversation.id;
  const { messages, typing } = useSession();
  const target = useLiveTarget(conversationId, props.target);
  const editInput = useMessageEditor(
    target?.action === 'edit' ? target.message : null,
    onClearTarget,
  );
  const draftInput = useDraftInput(conversationId, sendMessage);

  useEffect(() => {
    if (props.target && !target) onClearTarget();
  }, [props.target, target, onClearTarget]);

  async function sendMessage(content: MessageContent): Promise<void> {
    await messages.sendMessage({ ...content, conversationId, replyToId: target?.message.id });
    onClearTarget();
    onSent();
  }

  function changeDraft(newText: string): void {
    draftInput.onChangeText(newText);
    if (newText.trim() !== '') typing.reportTyping(conversationId);
  }

  return {
    input: editInput ?? { ...draftInput, onChangeText: changeDraft },
    target,
    hasUnsavedEdit: editInput?.hasChanges ?? false,
    sendMessage,
  };
}
