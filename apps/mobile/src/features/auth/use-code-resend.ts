import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@all-one/protocol';
import { useAuthClient } from '../../session/auth-client-context';
import { useAsyncAction } from '../../session/use-async-action';
import { useCountdown } from '../../ui/use-countdown';
import { useToast } from '../../ui/use-toast';
import type { ResendButtonProps } from './ResendButton';
import { getSignInErrorMessage } from './sign-in-error';
import type { SignInValues } from './use-sign-in-form';

export function useCodeResend(
  { serverUrl, email }: SignInValues,
  onResent: () => void,
): ResendButtonProps {
  const authClient = useAuthClient();
  const showToast = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_CODE_RESEND_DELAY_MS);

  const requestCodeAction = useAsyncAction(
    async () => {
      await authClient.requestSignInCode(serverUrl, email);
      restartCountdown();
      showToast('New code sent');
      onResent();
    },
    (error) => showToast(getSignInErrorMessage(error), 'error'),
  );

  return {
    remainingSeconds,
    isResending: requestCodeAction.isPending,
    onResend: requestCodeAction.runAction,
  };
}
