import type { Circle, CircleMember } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useOpenCircleList } from '../use-open-circle';
import { useServerTime } from '../use-server-time';
import type { CircleInfoViewProps } from './CircleInfoView';

export function useCircleInfo(circle: Circle): CircleInfoViewProps {
  const { id: circleId, name } = circle;
  const navigation = useAppNavigation();
  const { circles, userId: currentUserId } = useSession();
  const openCircleList = useOpenCircleList();
  const [memberToRemove, setMemberToRemove] = useState<CircleMember | null>(null);
  const [requestedIsMuted, setRequestedIsMuted] = useState(false);

  const muteAction = useAsyncAction((isMuted: boolean) => {
    setRequestedIsMuted(isMuted);
    return circles.setMuted(circleId, isMuted);
  }, useErrorToast());
  const leaveAction = useConfirmedAction(() => circles.leaveCircle(circleId).then(openCircleList));
  const deleteAction = useConfirmedAction(() =>
    circles.deleteCircle(circleId).then(openCircleList),
  );
  const removeAction = useConfirmedAction(async () => {
    if (memberToRemove) await circles.removeMember(circleId, memberToRemove.id);
  });

  return {
    circle,
    currentUserId,
    isMuted: muteAction.isPending ? requestedIsMuted : circle.isMuted,
    nowMs: useServerTime(),
    memberToRemove,
    leaveDialog: leaveAction.dialog,
    deleteDialog: deleteAction.dialog,
    removeDialog: removeAction.dialog,
    onRename: () => navigation.navigate('RenameCircle', { circleId, name }),
    onOpenGeofences: () => navigation.navigate('GeofenceList', { circleId }),
    onChangeMuted: muteAction.runAction,
    onInvite: () => navigation.navigate('CircleInvite', { circleId }),
    onOpenProfile: (userId) => navigation.navigate('PublicProfile', { userId }),
    onRemoveMember: (member) => {
      setMemberToRemove(member);
      removeAction.openDialog();
    },
    onLeave: leaveAction.openDialog,
    onDelete: deleteAction.openDialog,
    onBack: () => navigation.goBack(),
  };
}
