import { PHONE_NUMBER_LENGTH } from '@all-one/protocol';
import { useAppNavigation } from '../../app/navigation/routes';
import { useServices } from '../../platform/services';
import { getErrorMessage, type MessageOverrides } from '../../session/error-messages';
import { useAsyncAction } from '../../session/use-async-action';
import { useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import { useOpenConversation } from '../conversations/use-open-conversation';
import { getDisplayName } from '../users/display-name';
import type { AddContactParams } from './routes';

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

/** Adds the user who has a number, then opens their conversation or returns to a contact picker. */
export function useAddContactByNumber(): AddContactByNumber {
  const { haptics } = useServices();
  const { contacts, conversations } = useSession();
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const showToast = useToast();

  const action = useAsyncAction(async (phoneNumber: string) => {
    const contact = await contacts.addContactByNumber(phoneNumber);
    const popCount = countRoutesAbovePicker(navigation.getState().routes);
    const conversationId =
      popCount > 0 ? null : await conversations.openDirectConversation(contact.id);
    haptics.playEffect('success');
    showToast(`${getDisplayName(contact)} is in your contacts`);
    // The user can leave the screen while the requests are pending.
    if (!navigation.isFocused()) return;
    if (conversationId) openConversation(conversationId);
    else navigation.pop(popCount);
  });

  return {
    addContact: action.runAction,
    isAdding: action.isPending,
    error: action.error ? getErrorMessage(action.error, ERROR_MESSAGES) : undefined,
    clearError: action.clearError,
  };
}

/** Returns 0 unless a picker opened Add contact, above which the scanner can also be open. */
function countRoutesAbovePicker(routes: { name: string; params?: object }[]): number {
  const index = routes.findLastIndex((route) => route.name === 'AddContact');
  const params: AddContactParams | undefined = routes[index]?.params;
  return params?.shouldGoBack ? routes.length - index : 0;
}
