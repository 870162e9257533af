import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactElement } from 'react';
import type { Permission } from '../../../session/use-permission';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

export interface DeliveryNoticeProps {
  permission: Permission;
  /** This is an iPhone, and its server has no APNs key. */
  isApnsMissing: boolean;
}

/** Shows why notifications cannot be delivered to this device, or nothing if they can. */
export function DeliveryNotice({
  permission,
  isApnsMissing,
}: DeliveryNoticeProps): ReactElement | null {
  if (isApnsMissing) {
    return (
      <Notice
        icon={ServerOff}
        title="Your server can't notify iPhones"
        description="Messages and calls reach you only while the app is open. Ask the person who runs your server to add an Apple push key."
      />
    );
  }
  if (permission.status === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        tone="accent"
        title="Notifications aren't on yet"
        description="Your phone won't ring or show new messages unless the app is open."
      >
        <Button label="Turn on notifications" isCompact onPress={permission.onRequest} />
      </Notice>
    );
  }
  if (permission.status === 'denied') {
    return (
      <Notice
        icon={BellOff}
        title="Notifications are blocked"
        description="To hear about messages and calls, allow notifications in your phone's settings."
      >
        <Button label="Open Settings" isCompact onPress={permission.onOpenSettings} />
      </Notice>
    );
  }
  return null;
}
