import { MAX_ALLOWED_IPS } from '@all-one/protocol';
import { useState } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';
import { useToast } from '../../../ui/use-toast';
import type { EndpointEdit } from '../routes';
import { ADDRESS_LIMIT_MESSAGE } from './AddressSection';
import type { EndpointDetailViewProps } from './EndpointDetailView';
import { useEndpoint } from './use-endpoint';

export function useEndpointDetail({
  navigation,
  route,
}: ScreenProps<'SipEndpointDetail'>): EndpointDetailViewProps {
  const { endpointId, password } = route.params;
  const { sipEndpoints } = useSession();
  const showToast = useToast();
  const { data: endpoint, error, mutate, updateEndpoint } = useEndpoint(endpointId);
  const allowedIps = endpoint?.allowedIps ?? [];
  const [selectedAddress, setSelectedAddress] = useState('');

  const updateAction = useAsyncAction(updateEndpoint, useErrorToast());
  const disableAction = useConfirmedAction(() => updateEndpoint({ isDisabled: true }));
  const removeAddressAction = useConfirmedAction(() =>
    updateEndpoint({ allowedIps: allowedIps.filter((address) => address !== selectedAddress) }),
  );
  const resetPasswordAction = useConfirmedAction(async () => {
    const credentials = await sipEndpoints.resetPassword(endpointId);
    navigation.setParams({ password: credentials.password });
    await mutate();
  });
  const deleteAction = useConfirmedAction(async () => {
    await sipEndpoints.deleteEndpoint(endpointId);
    showToast('Endpoint deleted');
    if (navigation.isFocused()) navigation.goBack();
  });

  function allowAddress(address: string): void {
    if (allowedIps.length >= MAX_ALLOWED_IPS) showToast(ADDRESS_LIMIT_MESSAGE, 'error');
    else updateAction.runAction({ allowedIps: [...allowedIps, address] });
  }

  function openForm(mode: EndpointEdit['mode']): void {
    if (endpoint) navigation.navigate('SipEndpointForm', { endpoint, mode });
  }

  return {
    endpoint,
    password,
    error,
    selectedAddress,
    isUpdating: updateAction.isPending,
    startOfTodayMs: useStartOfToday(),
    removeAddressDialog: removeAddressAction.dialog,
    resetPasswordDialog: resetPasswordAction.dialog,
    disableDialog: disableAction.dialog,
    deleteDialog: deleteAction.dialog,
    onRename: () => openForm('rename'),
    onAddAddress: () => openForm('addAddresses'),
    onAllowAddress: allowAddress,
    onRemoveAddress: (address) => {
      setSelectedAddress(address);
      removeAddressAction.openDialog();
    },
    onResetPassword: resetPasswordAction.openDialog,
    onDisable: disableAction.openDialog,
    onEnable: () => updateAction.runAction({ isDisabled: false }),
    onDelete: deleteAction.openDialog,
    onRetry: () => void mutate(),
    onBack: () => navigation.goBack(),
  };
}
