import type { NewMessage } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useEffect } from 'react';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { ComposerTarget } from './composer-target';
import type { ComposerInput } from './ComposerView';
import { useDraft } from './use-draft';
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
  const showErrorToast = useErrorToast();
  const [draft, setDraft] = useDraft(conversationId);
  const target = useLiveTarget(conversationId, props.target);
  const editInput = useMessageEditor(
    target?.action === 'edit' ? target.message : null,
    onClearTarget,
  );
  const text = draft ?? '';

  useEffect(() => {
    if (props.target && !target) onClearTarget();
  }, [props.target, target, onClearTarget]);

  async function sendMessage(content: MessageContent): Promise<void> {
    await messages.sendMessage({ ...content, conversationId, replyToId: target?.message.id });
    onClearTarget();
    onSent();
  }

  function changeDraft(newText: string): void {
    setDraft(newText);
    if (newText.trim() !== '') typing.reportTyping(conversationId);
  }

  function sendDraft(ttlSeconds: number | null): void {
    setDraft('');
    sendMessage({ body: text, ttlSeconds }).catch((error: unknown) => {
      setDraft((laterText) => text + (laterText ?? ''));
      showErrorToast(error);
    });
  }

  const draftInput = { text, onChangeText: changeDraft, onSubmit: sendDraft };
  return { input: editInput ?? draftInput, target, sendMessage };
}
