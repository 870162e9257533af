import { PHONE_NUMBER_LENGTH } from '@all-one/protocol';
import { useAppNavigation } from '../../app/navigation/routes';
import { useServices } from '../../platform/services';
import { getErrorMessage, type MessageOverrides } from '../../session/error-messages';
import { useAsyncAction } from '../../session/use-async-action';
import { useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import { useOpenConversation } from '../conversations/use-open-conversation';
import { getDisplayName } from '../users/display-name';

const ERROR_MESSAGES: MessageOverrides = {
  invalid_request: `An All One number has ${PHONE_NUMBER_LENGTH} digits.`,
  not_found: 'Nobody on this server has that number.',
};

interface AddContactByNumber {
  addContact: (phoneNumber: string) => void;
  isAdding: boolean;
  error?: string;
  clearError: () => void;
}

/** Adds the user who has a number, and opens the conversation with them or goes back. */
export function useAddContactByNumber({ shouldGoBack = false } = {}): AddContactByNumber {
  const { haptics } = useServices();
  const { contacts, conversations } = useSession();
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const showToast = useToast();

  const action = useAsyncAction(async (phoneNumber: string) => {
    const contact = await contacts.addContactByNumber(phoneNumber);
    const conversationId = await conversations.openDirectConversation(contact.id);
    haptics.playEffect('success');
    showToast(`${getDisplayName(contact)} is in your contacts`);
    // The user can leave the screen while the requests are pending.
    if (!navigation.isFocused()) return;
    if (shouldGoBack) navigation.goBack();
    else openConversation(conversationId);
  });

  return {
    addContact: action.runAction,
    isAdding: action.isPending,
    error: action.error ? getErrorMessage(action.error, ERROR_MESSAGES) : undefined,
    clearError: action.clearError,
  };
}
