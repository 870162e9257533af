import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { CacheErrorState } from '../../ui/CacheErrorState';
import { ConnectionStatus } from '../../ui/ConnectionStatus';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { CircleEmptyState } from './CircleEmptyState';

export interface CirclePlaceholderViewProps {
  isUnavailable: boolean;
  hasFailed: boolean;
  connectionLabel: string | null;
  onRetry: () => void;
  onOpenCircleList: () => void;
  onBack: () => void;
}

/** What a circle's screens show without the circle: loading, failed, or no longer a member. */
export function CirclePlaceholderView(props: CirclePlaceholderViewProps): ReactElement {
  const { connectionLabel, onBack } = props;
  return (
    <Screen>
      <StackHeader onBack={onBack}>
        {connectionLabel !== null && <ConnectionStatus label={connectionLabel} />}
      </StackHeader>
      <Content {...props} />
    </Screen>
  );
}

function Content(props: CirclePlaceholderViewProps): ReactElement {
  const { isUnavailable, hasFailed, onRetry, onOpenCircleList } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load this circle" onRetry={onRetry} />;
  if (!isUnavailable) return <PersonListSkeleton rowCount={4} />;
  return (
    <CircleEmptyState
      icon={MapPinOff}

      title="You're not in this circle"
      description="It was deleted, or you left or were removed. Its members can't see your location."
    >
      <Button label="Back to Circles" onPress={onOpenCircleList} />
    </CircleEmptyState>
  );
}
