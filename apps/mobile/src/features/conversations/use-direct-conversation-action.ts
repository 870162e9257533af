import { useState } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useAsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useSession } from '../../session/use-session';

export interface DirectConversationAction {
  /** The user whose conversation is being created. */
  pendingUserId: string | null;
  runAction: (userId: string) => void;
}

/** Runs `action` on the direct conversation with a user, which is created if necessary. */
export function useDirectConversationAction(
  action: (conversationId: string) => void,
): DirectConversationAction {
  const { conversations } = useSession();
  const navigation = useAppNavigation();
  const [lastUserId, setLastUserId] = useState<string | null>(null);

  const { runAction, isPending } = useAsyncAction(async (userId: string) => {
    setLastUserId(userId);
    const conversationId = await conversations.openDirectConversation(userId);
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) action(conversationId);
  }, useErrorToast());

  return { pendingUserId: isPending ? lastUserId : null, runAction };
}
