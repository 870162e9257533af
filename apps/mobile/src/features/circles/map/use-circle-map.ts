import type { Circle } from '@all-one/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { useAndroidBack } from '../../../ui/use-android-back';
import { useMapStatus } from '../../maps/use-map-status';
import { useSharingIssue } from '../sharing/use-sharing-issue';
import { useCircleLocations } from '../use-circle-locations';
import { useServerTime } from '../use-server-time';
import type { CircleMapViewProps } from './CircleMapView';
import { summarizeMembers } from './member-summaries';
import { useMemberActions } from './use-member-actions';
import { useSharingControl } from './use-sharing-control';

export function useCircleMap(
  circle: Circle,
  selectedUserId: string | undefined,
): CircleMapViewProps {
  const { id: circleId, name } = circle;
  const navigation = useAppNavigation();
  const { userId: currentUserId } = useSession();
  const { data: circleLocations, hasFailed, refreshLocations } = useCircleLocations(circle);
  const isOffline = useSessionValue(
    'connectionChanged',
    ({ connection }) => connection.getState() === 'offline',
  );
  const summaries = summarizeMembers({
    circle,
    circleLocations,
    currentUserId,
    nowMs: useServerTime(),
  });
  const sharingControl = useSharingControl(circle);
  const canStartSos = summaries.length > 1 && !sharingControl.isSosActive;

  const selectMember = (userId?: string): void => navigation.setParams({ userId });
  useAndroidBack(useIsFocused() && selectedUserId !== undefined, selectMember);

  function getLoadStatus(): CircleMapViewProps['loadStatus'] {
    if (sharingControl.isPaused) return 'loaded';
    if (isOffline) return 'offline';
    if (hasFailed) return 'failed';
    return circleLocations ? 'loaded' : 'loading';
  }

  return {
    circle,
    summaries,
    selectedUserId,
    hasMap: useMapStatus() !== 'unavailable',
    loadStatus: getLoadStatus(),
    sharingControl,
    sharingIssue: useSharingIssue(),
    memberActions: useMemberActions(),
    onSelectMember: selectMember,
    onOpenInfo: () => navigation.navigate('CircleInfo', { circleId }),
    onInvite: () => navigation.navigate('CircleInvite', { circleId }),
    onOpenGeofences: () => navigation.navigate('GeofenceList', { circleId }),
    onStartSos: canStartSos ? () => navigation.navigate('Sos', { circleId, name }) : undefined,
    onRetry: refreshLocations,
    onBack: () => navigation.goBack(),
  };
}
