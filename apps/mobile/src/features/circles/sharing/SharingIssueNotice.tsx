import type { LocationAccess } from '@all-one/client';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Notice, type NoticeProps } from '../../../ui/Notice';

export type SharingIssue = Exclude<LocationAccess, 'always'> | 'otherDevice';

const CONTENT_BY_ISSUE: Record<SharingIssue, NoticeProps & { actionLabel: string }> = {
  undetermined: {
    icon: MapPinOff,
    title: 'Location is off',
    description: 'Allow it so your circles can see you, even when the app is closed.',
    actionLabel: 'Allow',
  },
  denied: {
    icon: MapPinOff,
    title: 'Location is off',
    description: "Your circles can't see you until you allow location for All One.",
    actionLabel: 'Open Settings',
  },
  servicesOff: {
    icon: MapPinOff,
    title: 'Location services are off',
    description: 'Turn them on so your circles can see you.',
    actionLabel: 'Open Settings',
  },
  whileInUse: {
    tone: 'accent',
    icon: RefreshCw,
    title: 'Allow location all the time',
    description: 'This lets your phone restart sharing while the app is closed.',
    actionLabel: 'Allow',
  },
  otherDevice: {
    tone: 'accent',
    icon: Smartphone,
    title: 'Another device is sharing',
    description: 'Your circles see where that device is.',
    actionLabel: 'Use this one',
  },
};

export interface SharingIssueNoticeProps {
  issue: SharingIssue;
  isResolving: boolean;
  onResolve: () => void;
}

export function SharingIssueNotice({
  issue,
  isResolving,
  onResolve,
}: SharingIssueNoticeProps): ReactElement {
  const { actionLabel, ...noticeProps } = CONTENT_BY_ISSUE[issue];
  return (
    <Notice {...noticeProps}>
      <Button label={actionLabel} isCompact isLoading={isResolving} onPress={onResolve} />
    </Notice>
  );
}
