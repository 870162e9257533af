import type { CreateSipEndpointRequest } from '@all-one/protocol';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { useDiscardConfirmation } from '../../../ui/use-discard-confirmation';
import type { EndpointFormParams } from '../routes';
import { useEndpointForm } from './endpoint-form';
import type { EndpointFormViewProps } from './EndpointFormView';

export function useEndpointEditor({
  endpoint,
  focusedField,
}: EndpointFormParams): EndpointFormViewProps {
  const navigation = useAppNavigation();
  const { sipEndpoints } = useSession();
  const { control, handleSubmit, formState } = useEndpointForm({
    label: endpoint?.label ?? '',
    // Each entry ends its line, so that the caret starts on an empty one.
    allowedIps: endpoint?.allowedIps.map((allowedIp) => `${allowedIp}\n`).join('') ?? '',
  });
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  const save = useAsyncAction(async (request: CreateSipEndpointRequest) => {
    if (endpoint) {
      await sipEndpoints.updateEndpoint(endpoint.id, request);
      return setExitAction(StackActions.pop());
    }
    const { id: endpointId, password } = await sipEndpoints.createEndpoint(request);
    setExitAction(StackActions.replace('SipEndpointDetail', { endpointId, password }));
  });
  const discardDialog = useDiscardConfirmation(formState.isDirty && exitAction === null);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  return {
    control,
    focusedField,
    discardDialog,
    isNew: endpoint === undefined,
    isSaving: save.isPending,
    error: save.errorMessage,
    onSave: () => void handleSubmit((request) => save.runAction(request))(),
    onBack: () => navigation.goBack(),
  };
}
