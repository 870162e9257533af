import { useAppNavigation } from '../../app/navigation/routes';
import { useServices } from '../../platform/services';
import { useAuthClient } from '../../session/auth-client-context';
import { useAsyncAction } from '../../session/use-async-action';
import { getSignInErrorMessage } from './sign-in-error';
import type { SignInViewProps } from './SignInView';
import { useSignInForm, type SignInValues } from './use-sign-in-form';

export function useSignIn(): SignInViewProps {
  const { defaultServerUrl } = useServices();
  const authClient = useAuthClient();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setFocus } = useSignInForm(defaultServerUrl);

  const requestCodeAction = useAsyncAction(async ({ serverUrl, email }: SignInValues) => {
    await authClient.requestSignInCode(serverUrl, email);
    navigation.navigate('CodeEntry', { serverUrl, email });
  });

  return {
    control,
    defaultServerUrl,
    isSubmitting: requestCodeAction.isPending,
    error: requestCodeAction.error ? getSignInErrorMessage(requestCodeAction.error) : undefined,
    onFocusEmail: () => setFocus('email'),
    onSubmit: () => void handleSubmit(requestCodeAction.runAction)(),
  };
}
