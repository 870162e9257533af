import type { NewMessage } from '@all-one/client';
import { useErrorToast } from '../../../session/use-error-toast';
import type { ComposerInput } from './ComposerView';
import { useDraft } from './use-draft';

/** An input for the conversation's draft. Its text is restored if `sendMessage` fails. */
export function useDraftInput(
  conversationId: string,
  sendMessage: (content: Pick<NewMessage, 'body' | 'ttlSeconds'>) => Promise<void>,
): ComposerInput {
  const showErrorToast = useErrorToast();
  const [draft, setDraft] = useDraft(conversationId);
  const text = draft ?? '';

  function sendDraft(ttlSeconds: number | null): void {
    setDraft('');
    sendMessage({ body: text, ttlSeconds }).catch((error: unknown) => {
      setDraft((currentText) => text + (currentText ?? ''));
      showErrorToast(error);
    });
  }

  return { text, onChangeText: setDraft, onSubmit: sendDraft };
}
