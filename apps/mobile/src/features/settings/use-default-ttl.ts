import type { CurrentUser } from '@all-one/protocol';
import { useState } from 'react';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';

interface OptimisticTtl {
  ttlSeconds: number | null;
  /** `ttlSeconds` applies until the server's answer replaces this object. */
  user: CurrentUser;
}

/** The account's `defaultTtlSeconds`. A change shows at once, and is undone if saving fails. */
export function useDefaultTtl(): [number | null, (ttlSeconds: number | null) => void] {
  const { account } = useSession();
  const user = useCurrentUser();
  const showErrorToast = useErrorToast();
  const [optimistic, setOptimistic] = useState<OptimisticTtl>();

  function saveDefaultTtl(ttlSeconds: number | null): void {
    setOptimistic({ ttlSeconds, user });
    account.updateCurrentUser({ defaultTtlSeconds: ttlSeconds }).catch((error: unknown) => {
      setOptimistic(undefined);
      showErrorToast(error);
    });
  }

  const ttlSeconds = optimistic?.user === user ? optimistic.ttlSeconds : user.defaultTtlSeconds;
  return [ttlSeconds, saveDefaultTtl];
}
