import { useAppNavigation } from '../../../app/navigation/routes';
import { useConnectionLabel } from '../../../session/use-connection-label';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';
import { useSharingIssue } from '../sharing/use-sharing-issue';
import { useSharingState } from '../sharing/use-sharing-state';
import { useCircles } from '../use-circles';
import type { CircleListViewProps } from './CircleListView';

export function useCircleList(): CircleListViewProps {
  const navigation = useAppNavigation();
  const { data: circles, hasFailed, retryQuery } = useCircles();
  return {
    circles,
    hasFailed,
    currentUserId: useSession().userId,
    isLocationOff: useSharingState().status === 'locationOff',
    startOfTodayMs: useStartOfToday(),
    sharingIssue: useSharingIssue(),
    connectionLabel: useConnectionLabel(),
    onOpenCircle: (circleId) => navigation.navigate('Circle', { circleId }),
    onCreate: () => navigation.navigate('NewCircle'),
    onJoin: () => navigation.navigate('JoinCircle'),
    onRetry: retryQuery,
  };
}
