import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export function CircleEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return <EmptyState satelliteIcons={[UsersRound, House, ShieldCheck]} {...props} />;
}
