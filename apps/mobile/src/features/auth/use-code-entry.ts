import { getFailureCode, type FailureCode } from '@all-one/client';
import { SIGN_IN_CODE_LENGTH } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useServices } from '../../platform/services';
import { useAuthClient } from '../../session/auth-client-context';
import { activateSessionAtom } from '../../session/session-atoms';
import { useAsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useToast } from '../../ui/use-toast';
import { applyCodeInput, findCode } from './code-input';
import type { CodeEntryState, CodeEntryViewProps } from './CodeEntryView';
import { getSignInErrorMessage } from './sign-in-error';
import { useCodeResend } from './use-code-resend';
import type { SignInValues } from './use-sign-in-form';

const REFUSAL_CODES: FailureCode[] = ['invalid_code', 'code_expired', 'account_suspended'];

export function useCodeEntry({ serverUrl, email }: SignInValues): CodeEntryViewProps {
  const { clipboard } = useServices();
  const authClient = useAuthClient();
  const navigation = useAppNavigation();
  const activateSession = useSetAtom(activateSessionAtom);
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [code, setCode] = useState('');

  const verifyAction = useAsyncAction(async (completeCode: string) => {
    await activateSession(await authClient.signIn(serverUrl, email, completeCode));
  });

  function changeCode(nextCode: string): void {
    // Submitting an unchanged code would count toward MAX_SIGN_IN_ATTEMPTS.
    if (verifyAction.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyAction.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyAction.runAction(nextCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findCode(await clipboard.readText());
    if (pastedCode) changeCode(pastedCode);
    else showToast('Copy the code from the email first.', 'error');
  }

  return {
    email,
    code,
    state: getEntryState(verifyAction.isPending, verifyAction.error),
    resend: useCodeResend({ serverUrl, email }, () => changeCode('')),
    onChangeText: (text) => changeCode(applyCodeInput(code, text)),
    onPaste: () => void pasteCode().catch(showErrorToast),
    onRetry: () => verifyAction.runAction(code),
    onBack: () => navigation.goBack(),
  };
}

function getEntryState(isPending: boolean, error: unknown): CodeEntryState {
  if (isPending) return { status: 'verifying' };
  if (!error) return { status: 'editing' };
  const status = REFUSAL_CODES.includes(getFailureCode(error)) ? 'refused' : 'failed';
  return { status, error: getSignInErrorMessage(error) };
}
