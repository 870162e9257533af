import type { Circle } from '@all-one/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { useAndroidBack } from '../../../ui/use-android-back';
import { useMapStatus } from '../../maps/use-map-status';
import { hasSos } from '../circle-members';
import { useSharingIssue } from '../sharing/use-sharing-issue';
import { useSharingState } from '../sharing/use-sharing-state';
import { useCircleLocations } from '../use-circle-locations';
import { useServerTime } from '../use-server-time';
import type { CircleMapViewProps } from './CircleMapView';
import { summarizeMembers } from './member-summaries';
import type { SharingControlProps } from './SharingControl';
import { useMemberActions } from './use-member-actions';

function useSharingControl({ id, ownStatus, members }: Circle): SharingControlProps {
  const { circles, userId } = useSession();
  const showErrorToast = useErrorToast();
  const sosEnding = useAsyncAction(() => circles.endSos(id), showErrorToast);
  return {
    isPaused: ownStatus === 'paused',
    isLocationOff: useSharingState().status === 'locationOff',
    isSosActive: members.some((member) => member.id === userId && hasSos(member)),
    isEndingSos: sosEnding.isPending,
    onChangePaused: (isPaused) => void circles.setPaused(id, isPaused).catch(showErrorToast),
    onEndSos: sosEnding.runAction,
  };
}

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
