import type { Profile } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { ConfirmationState } from '../../../ui/ConfirmationDialog';
import { useToast } from '../../../ui/use-toast';
import { useCallUser } from '../../calls/use-start-call';
import { useDirectConversationAction } from '../../conversations/use-direct-conversation-action';
import { useCopyPhoneNumber } from '../../users/use-copy-phone-number';
import { useUnblockUser } from '../use-unblock-user';

export interface ProfileActions {
  isOpeningConversation: boolean;
  isStartingCall: boolean;
  isAddingContact: boolean;
  isUnblocking: boolean;
  onOpenConversation: () => void;
  onCall: () => void;
  onChangeMuted: (conversationId: string, isMuted: boolean) => void;
  onOpenGroup: (conversationId: string) => void;
  onAddContact: () => void;
  onRemoveContact: () => void;
  onCopyPhoneNumber: (phoneNumber: string) => void;
  onBlock: () => void;
  onUnblock: (profile: Profile) => void;
  onReport: () => void;
}

interface ProfileOverlayState {
  removeContactDialog: ConfirmationState;
  openOverlay: 'block' | 'report' | null;
  onClose: () => void;
}

export function useProfileActions(userId: string): {
  actions: ProfileActions;
  overlays: ProfileOverlayState;
} {
  const navigation = useAppNavigation();
  const { contacts, conversations } = useSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [openOverlay, setOpenOverlay] = useState<ProfileOverlayState['openOverlay']>(null);

  // popTo returns to the conversation if it is in the stack, and otherwise replaces this screen.
  function openConversation(conversationId: string): void {
    navigation.popTo('Conversation', { conversationId });
  }

  const messageUser = useDirectConversationAction(openConversation);
  const addContactAction = useAsyncAction(async () => {
    await contacts.addContact(userId);
    showToast('Added to contacts');
  }, showErrorToast);
  const removeContactAction = useConfirmedAction(() => contacts.removeContact(userId));
  const callUser = useCallUser();
  const unblock = useUnblockUser();

  return {
    actions: {
      isOpeningConversation: messageUser.pendingUserId !== null,
      isStartingCall: callUser.pendingUserId !== null,
      isAddingContact: addContactAction.isPending,
      isUnblocking: unblock.isPending,
      onOpenConversation: () => messageUser.runAction(userId),
      onCall: () => callUser.runAction(userId),
      onChangeMuted: (conversationId, isMuted) => {
        conversations.updateMembership(conversationId, { isMuted }).catch(showErrorToast);
      },
      onOpenGroup: openConversation,
      onAddContact: addContactAction.runAction,
      onRemoveContact: removeContactAction.openDialog,
      onCopyPhoneNumber: useCopyPhoneNumber(),
      onBlock: () => setOpenOverlay('block'),
      onUnblock: unblock.runAction,
      onReport: () => setOpenOverlay('report'),
    },
    overlays: {
      removeContactDialog: removeContactAction.dialog,
      openOverlay,
      onClose: () => setOpenOverlay(null),
    },
  };
}
