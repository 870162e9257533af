import type { Circle } from '@all-one/protocol';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { hasSos } from '../circle-members';
import { useSharingState } from '../sharing/use-sharing-state';
import type { SharingControlProps } from './SharingControl';

export function useSharingControl({ id, ownStatus, members }: Circle): SharingControlProps {
  const { circles, userId } = useSession();
  const showErrorToast = useErrorToast();
  const endSosAction = useAsyncAction(() => circles.endSos(id), showErrorToast);
  return {
    isPaused: ownStatus === 'paused',
    isLocationOff: useSharingState().status === 'locationOff',
    isSosActive: members.some((member) => member.id === userId && hasSos(member)),
    isEndingSos: endSosAction.isPending,
    onChangePaused: (isPaused) => void circles.setPaused(id, isPaused).catch(showErrorToast),
    onEndSos: endSosAction.runAction,
  };
}
