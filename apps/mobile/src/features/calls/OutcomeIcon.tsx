import type { LucideIcon } from 'lucide-react-native';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import type { CallOutcome } from './call-outcome';

const DIRECTION_ICONS: Record<CallOutcome['direction'], LucideIcon> = {
  incoming: PhoneIncoming,
  missed: PhoneMissed,
  outgoing: PhoneOutgoing,
};

interface OutcomeIconProps {
  outcome: CallOutcome;
  size: number;
}

export function OutcomeIcon({ outcome: { direction }, size }: OutcomeIconProps): ReactElement {
  const color = direction === 'missed' ? 'danger' : 'secondaryText';
  return <Icon icon={DIRECTION_ICONS[direction]} color={color} size={size} />;
}
