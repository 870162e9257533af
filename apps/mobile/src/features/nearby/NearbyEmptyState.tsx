import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export const NEARBY_SATELLITE_ICONS = [UsersRound, Radar, ShieldCheck] as const;

export function NearbyEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return <EmptyState satelliteIcons={NEARBY_SATELLITE_ICONS} {...props} />;
}
