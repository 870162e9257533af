import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSession } from '../../../session/use-session';

const SAVE_DELAY_MS = 400;

/** The draft is null until the stored one is read, so that nothing overwrites it before then. */
export function useDraft(
  conversationId: string,
): [string | null, Dispatch<SetStateAction<string | null>>] {
  const { conversations } = useSession();
  const isAppActive = useIsAppActive();
  const [draft, setDraft] = useState<string | null>(null);
  const saveDraft = useDebouncedCallback((text: string) => {
    conversations.saveDraft(conversationId, text).catch(logUnexpectedError);
  }, SAVE_DELAY_MS);

  useEffect(() => {
    conversations
      .getDraft(conversationId)
      .then((storedDraft) => setDraft((typedText) => typedText ?? storedDraft), logUnexpectedError);
  }, [conversations, conversationId]);

  useEffect(() => {
    if (draft === null) return;
    saveDraft(draft);
    // A sent message must not be restored as a draft if the app is closed at once.
    if (draft === '') saveDraft.flush();
  }, [saveDraft, draft]);

  // Leaving the screen or the app saves at once.
  useEffect(() => () => saveDraft.flush(), [saveDraft, isAppActive]);

  return [draft, setDraft];
}
