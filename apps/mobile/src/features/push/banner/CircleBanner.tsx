import type { CircleEventType } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { CIRCLE_EVENT_ICONS } from '../../circles/circle-event-icons';
import {
  BANNER_AVATAR_SIZE,
  NotificationBanner,
  type NotificationBannerProps,
} from './NotificationBanner';

export interface CircleBannerProps extends Omit<NotificationBannerProps, 'avatar' | 'isUrgent'> {
  eventType: CircleEventType;
}

export function CircleBanner({ eventType, ...bannerProps }: CircleBannerProps): ReactElement {
  const { icon, iconGradient } = CIRCLE_EVENT_ICONS[eventType];
  const avatar = (
    <GradientTile gradient={iconGradient} size={BANNER_AVATAR_SIZE}>
      <Icon icon={icon} color="onFill" />
    </GradientTile>
  );
  return (
    <NotificationBanner {...bannerProps} avatar={avatar} isUrgent={eventType === 'sosStarted'} />
  );
}
