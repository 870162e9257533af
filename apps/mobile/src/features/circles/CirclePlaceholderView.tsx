import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { CacheErrorState } from '../../ui/CacheErrorState';
import { EmptyState } from '../../ui/EmptyState';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

export interface CirclePlaceholderViewProps {
  isUnavailable: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  onOpenCircleList: () => void;
  onBack: () => void;
}

/** What a circle's screens show without the circle: loading, failed, or no longer a member. */
export function CirclePlaceholderView(props: CirclePlaceholderViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader onBack={props.onBack} />
      <Content {...props} />
    </Screen>
  );
}

function Content(props: CirclePlaceholderViewProps): ReactElement {
  const { isUnavailable, hasFailed, onRetry, onOpenCircleList } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load this circle" onRetry={onRetry} />;
  if (!isUnavailable) return <PersonListSkeleton rowCount={4} />;
  return (
    <EmptyState
      icon={MapPinOff}
      satelliteIcons={[UsersRound, House, ShieldCheck]}
      title="You're not in this circle"
      description="It was deleted, or you left or were removed. Its members can't see your location."
    >
      <Button label="Back to Circles" onPress={onOpenCircleList} />
    </EmptyState>
  );
}
