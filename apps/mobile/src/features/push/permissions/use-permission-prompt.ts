import { useState } from 'react';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useCacheQuery, type CacheQuery } from '../../../session/use-cache-query';
import { usePermission } from '../../../session/use-permission';
import { useSession } from '../../../session/use-session';
import { useCallConversationId } from '../../calls/use-device-call';
import type { PermissionSheetProps } from './PermissionSheet';
import { useSpecialPermissions } from './use-special-permissions';

const DISMISSAL_QUERY: CacheQuery<boolean> = {
  readData: (session) => session.push.isPermissionPromptDismissed(),
  eventTypes: [],
};

/** After sign-in, explains each missing permission before the system asks for it. */
export function usePermissionPrompt(): PermissionSheetProps {
  const { push } = useSession();
  const { status, onRequest } = usePermission('notifications');
  const specialPermissions = useSpecialPermissions();
  const isDismissalStored = useCacheQuery(DISMISSAL_QUERY).data ?? true;
  const [isDismissed, setIsDismissed] = useState(false);
  const hasCall = useCallConversationId() !== null;

  function dismissPrompt(): void {
    setIsDismissed(true);
    push.dismissPermissionPrompt().catch(logUnexpectedError);
  }

  const canOpen = !isDismissalStored && !isDismissed && !hasCall;
  if (status === 'granted' && specialPermissions?.isGranted.batteryExemption === false) {
    return {
      permission: 'batteryExemption',
      isOpen: canOpen,
      onAllow: () => {
        dismissPrompt();
        specialPermissions.onRequest('batteryExemption');
      },
      onClose: dismissPrompt,
    };
  }
  return {
    permission: 'notifications',
    isOpen: canOpen && status === 'undetermined',
    onAllow: onRequest,
    onClose: dismissPrompt,
  };
}
