import type { ReactElement } from 'react';
import { MessageBanner } from './banner/MessageBanner';
import { useMessageBanner } from './banner/use-message-banner';
import { PermissionSheet } from './permissions/PermissionSheet';
import { usePermissionPrompt } from './permissions/use-permission-prompt';
import { useNotificationNavigation, type RootNavigation } from './use-notification-navigation';

/** The parts of notifications that belong to no one screen. Mount it after the navigator. */
export function PushOverlays({ navigation }: { navigation: RootNavigation }): ReactElement {
  useNotificationNavigation(navigation);
  const banner = useMessageBanner(navigation);
  return (
    <>
      <PermissionSheet {...usePermissionPrompt()} />
      {banner && <MessageBanner {...banner} />}
    </>
  );
}
