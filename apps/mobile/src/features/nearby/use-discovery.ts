import { useAsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';

export interface Discovery {
  isEnabled: boolean;
  isSaving: boolean;
  onEnable: () => void;
  onDisable: () => void;
}

/** A change is not optimistic: a user must not appear hidden before the server has hidden them. */
export function useDiscovery(): Discovery {
  const { account } = useSession();
  const updateAction = useAsyncAction(
    (discoverable: boolean) => account.updateCurrentUser({ discoverable }),
    useErrorToast(),
  );
  return {
    isEnabled: useCurrentUser().discoverable,
    isSaving: updateAction.isPending,
    onEnable: () => updateAction.runAction(true),
    onDisable: () => updateAction.runAction(false),
  };
}
