import type { NotificationSettings } from '@all-one/protocol';

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  hasMessageNotifications: true,
  hasMessagePreviews: true,
  hasCallNotifications: true,
  isSilencingUnknownCallers: false,
};
