import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { SignInFailure } from './sign-in-failure';
import { useAuthorizationOutcome } from './use-authorization-outcome';

export interface AmazonConnector {
  isConnecting: boolean;
  /** Why the latest sign-in that this screen started did not link the account. */
  failure: SignInFailure | null;
  onConnect: () => void;
}

/** Opens Amazon's sign-in above the calling screen. */
export function useAmazonConnector(): AmazonConnector {
  const { assistant } = useSession();
  const navigation = useAppNavigation();
  const [closedAuthorizationId, setClosedAuthorizationId] = useState<string | null>(null);
  const outcome = useAuthorizationOutcome(closedAuthorizationId);

  const { runAction, isPending } = useAsyncAction(async () => {
    const authorization = await assistant.startAuthorization();
    if (!navigation.isFocused()) return;
    navigation.navigate('AmazonSignIn', authorization);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      setClosedAuthorizationId(authorization.id);
    });
  }, useErrorToast());

  function findFailure(): SignInFailure | null {
    if (closedAuthorizationId === null || outcome === 'linked') return null;
    return outcome === 'pending' ? 'cancelled' : outcome;
  }

  return { isConnecting: isPending, failure: findFailure(), onConnect: runAction };
}
