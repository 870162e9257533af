import { normalizeDigits } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useCurrentUser, useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import type { DeleteAccountViewProps } from './DeleteAccountView';

export function useAccountDeletion(): DeleteAccountViewProps {
  const navigation = useAppNavigation();
  const session = useSession();
  const { phoneNumber } = useCurrentUser();
  const showToast = useToast();
  const [confirmationText, setConfirmationText] = useState('');
  const [hasMismatch, setHasMismatch] = useState(false);

  const deleteAction = useAsyncAction(async () => {
    await session.deleteAccount();
    showToast('Your account is deleted');
  });

  function changeConfirmationText(text: string): void {
    setConfirmationText(text);
    setHasMismatch(false);
    deleteAction.clearError();
  }

  function deleteAccount(): void {
    if (normalizeDigits(confirmationText) === phoneNumber) deleteAction.runAction();
    else setHasMismatch(true);
  }

  return {
    phoneNumber,
    confirmationText,
    hasMismatch,
    isDeleting: deleteAction.isPending,
    error: deleteAction.errorMessage,
    onChangeConfirmationText: changeConfirmationText,
    onDelete: deleteAccount,
    onBack: () => navigation.goBack(),
  };
}
