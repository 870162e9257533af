import type { Circle } from '@all-one/protocol';
import { useAppNavigation } from '../../../app/navigation/routes';
import { getErrorMessage } from '../../../session/error-messages';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { listJoinedMembers } from '../circle-members';
import type { CircleParamList } from '../routes';
import { useSharingPermissions } from '../sharing/use-sharing-permissions';
import { useOpenCircle, useOpenCircleList } from '../use-open-circle';
import type { CircleConsentViewProps } from './CircleConsentView';
import { INVITE_CODE_MESSAGES } from './use-join-circle';

export function useCodeConsent({
  inviteCode,
  preview,
}: CircleParamList['CircleConsent']): CircleConsentViewProps {
  const navigation = useAppNavigation();
  const { circles } = useSession();
  const openCircle = useOpenCircle();
  const requestPermissions = useSharingPermissions();
  const { runAction, isPending, error } = useAsyncAction(async () => {
    await requestPermissions();
    await circles.joinByCode(inviteCode);
    if (navigation.isFocused()) openCircle({ circleId: preview.id });
  });

  return {
    name: preview.name,
    members: preview.members,
    isAccepting: isPending,
    isDeclining: false,
    error: error ? getErrorMessage(error, INVITE_CODE_MESSAGES) : undefined,
    onAccept: runAction,
    onDecline: useOpenCircleList(),
    onOpenProfile: (userId) => navigation.navigate('PublicProfile', { userId }),
    onBack: () => navigation.goBack(),
  };
}

export function useInvitationConsent(circle: Circle): CircleConsentViewProps {
  const navigation = useAppNavigation();
  const { circles } = useSession();
  const requestPermissions = useSharingPermissions();
  const acceptAction = useAsyncAction(async () => {
    await requestPermissions();
    await circles.acceptInvitation(circle.id);
  });
  const declineAction = useAsyncAction(async () => {
    await circles.leaveCircle(circle.id);
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    name: circle.name,
    members: listJoinedMembers(circle),
    inviter: circle.members.find((member) => member.id === circle.inviterId),
    isAccepting: acceptAction.isPending,
    isDeclining: declineAction.isPending,
    error: acceptAction.errorMessage ?? declineAction.errorMessage,
    onAccept: acceptAction.runAction,
    onDecline: declineAction.runAction,
    onOpenProfile: (userId) => navigation.navigate('PublicProfile', { userId }),
    onBack: () => navigation.goBack(),
  };
}
