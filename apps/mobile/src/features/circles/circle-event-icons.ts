import type { CircleEventType } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { GradientName } from '../../ui/theme';

export const CIRCLE_EVENT_ICONS: Record<
  CircleEventType,
  { icon: LucideIcon; iconGradient: GradientName }
> = {
  invited: { icon: MapPinned, iconGradient: 'brand' },
  joined: { icon: UserRoundPlus, iconGradient: 'violet' },
  arrived: { icon: MapPinCheck, iconGradient: 'green' },
  departed: { icon: Footprints, iconGradient: 'blue' },
  sosStarted: { icon: Siren, iconGradient: 'orange' },
  sosEnded: { icon: ShieldCheck, iconGradient: 'teal' },
};
