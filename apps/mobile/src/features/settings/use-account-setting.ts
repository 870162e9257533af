import type { CurrentUser } from '@all-one/protocol';
import { useState } from 'react';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';

type SettingName = 'defaultTtlSeconds' | 'nearbyRadiusKm';

interface OptimisticValue<Value> {
  value: Value;
  /** `value` applies until the server's answer replaces this object. */
  user: CurrentUser;
}

/** One setting of the account. A change shows at once, and is undone if saving fails. */
export function useAccountSetting<Name extends SettingName>(
  name: Name,
): [CurrentUser[Name], (value: CurrentUser[Name]) => void] {
  const { account } = useSession();
  const user = useCurrentUser();
  const showErrorToast = useErrorToast();
  const [optimistic, setOptimistic] = useState<OptimisticValue<CurrentUser[Name]>>();

  function saveValue(value: CurrentUser[Name]): void {
    setOptimistic({ value, user });
    account.updateCurrentUser({ [name]: value }).catch((error: unknown) => {
      setOptimistic(undefined);
      showErrorToast(error);
    });
  }

  return [optimistic?.user === user ? optimistic.value : user[name], saveValue];
}
