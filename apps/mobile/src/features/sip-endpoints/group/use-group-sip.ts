import type { Conversation } from '@all-one/protocol';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { GroupSipViewProps } from './GroupSipView';
import { useGroupSipSettings } from './use-group-sip-settings';

export function useGroupSip(conversation: Conversation): GroupSipViewProps {
  const navigation = useAppNavigation();
  const { userId, sipEndpoints } = useSession();
  const showErrorToast = useErrorToast();
  const { id } = conversation;
  const { data: settings, error, mutate } = useGroupSipSettings(id, { shouldPoll: true });

  const assignAction = useAsyncAction(
    () => mutate(sipEndpoints.setGroupHasNumber(id, true)),
    showErrorToast,
  );
  const removeAction = useConfirmedAction(() => mutate(sipEndpoints.setGroupHasNumber(id, false)));

  function setPermitted(endpointId: string, isPermitted: boolean): void {
    if (!settings) return;
    const endpoints = settings.endpoints.map((endpoint) =>
      endpoint.id === endpointId ? { ...endpoint, isPermitted, isConnected: false } : endpoint,
    );
    mutate(sipEndpoints.setEndpointPermitted(id, endpointId, isPermitted), {
      optimisticData: { ...settings, endpoints },
    }).catch(showErrorToast);
  }

  return {
    conversation,
    settings,
    error,
    currentUserId: userId,
    isAssigningNumber: assignAction.isPending,
    removeNumberDialog: removeAction.dialog,
    onAssignNumber: assignAction.runAction,
    onRemoveNumber: removeAction.openDialog,
    onChangePermitted: setPermitted,
    onAddEndpoint: () => navigation.navigate('SipEndpointList'),
    onRetry: () => void mutate(),
    onBack: () => navigation.goBack(),
  };
}
