import type { Circle } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useConnectionLabel } from '../../session/use-connection-label';
import { useSessionValue } from '../../session/use-session-value';
import { CirclePlaceholderView } from './CirclePlaceholderView';
import { useCircles } from './use-circles';
import { useOpenCircleList } from './use-open-circle';

interface CircleLoaderProps {
  circleId: string;
  renderCircle: (circle: Circle) => ReactElement;
}

/** Renders the circle while the user is in it or invited to it, and otherwise says why not. */
export function CircleLoader({ circleId, renderCircle }: CircleLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const openCircleList = useOpenCircleList();
  const { data: circles, hasFailed, retryQuery } = useCircles();
  const connectionLabel = useConnectionLabel();
  const isOnline = useSessionValue(
    'connectionChanged',
    ({ connection }) => connection.getState() === 'online',
  );
  const circle = circles?.find(({ id }) => id === circleId);
  if (circle) return renderCircle(circle);
  return (
    <CirclePlaceholderView
      // A notification can open a circle that the device has not fetched yet.
      isUnavailable={circles !== undefined && isOnline}
      hasFailed={hasFailed}
      connectionLabel={connectionLabel}
      onRetry={retryQuery}
      onOpenCircleList={openCircleList}
      onBack={() => navigation.goBack()}
    />
  );
}
