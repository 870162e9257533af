import type { ReactElement } from 'react';
import { CircleBanner } from './banner/CircleBanner';
import { MessageBanner } from './banner/MessageBanner';
import { useCircleBanner } from './banner/use-circle-banner';
import { useMessageBanner } from './banner/use-message-banner';
import { PermissionSheet } from './permissions/PermissionSheet';
import { usePermissionPrompt } from './permissions/use-permission-prompt';
import { type RootNavigation, useNotificationNavigation } from './use-notification-navigation';

/** The banners, permission prompt and notification navigation. Mount it after the navigator. */
export function PushOverlays({ navigation }: { navigation: RootNavigation }): ReactElement {
  useNotificationNavigation(navigation);
  const banner = useMessageBanner(navigation);
  const circleBanner = useCircleBanner();
  return (
    <>
      <PermissionSheet {...usePermissionPrompt()} />
      {banner && !circleBanner && <MessageBanner {...banner} />}
      {circleBanner && <CircleBanner {...circleBanner} />}
    </>
  );
}
