import type { CreateSipEndpointRequest } from '@all-one/protocol';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { useDiscardConfirmation } from '../../../ui/use-discard-confirmation';
import type { EndpointEdit } from '../routes';
import { useEndpointForm } from './endpoint-form';
import type { EndpointFormViewProps } from './EndpointFormView';

export function useEndpointEditor(edit: EndpointEdit | undefined): EndpointFormViewProps {
  const navigation = useAppNavigation();
  const { sipEndpoints } = useSession();
  const { control, handleSubmit, formState } = useEndpointForm(
    { label: edit?.endpoint.label ?? '', allowedIps: '' },
    edit?.endpoint.allowedIps,
  );
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  const save = useAsyncAction(async ({ label, allowedIps }: CreateSipEndpointRequest) => {
    if (edit) {
      const changes = edit.mode === 'rename' ? { label } : { allowedIps };
      await sipEndpoints.updateEndpoint(edit.endpoint.id, changes);
      return setExitAction(StackActions.pop());
    }
    const { id: endpointId, password } = await sipEndpoints.createEndpoint({ label, allowedIps });
    setExitAction(StackActions.replace('SipEndpointDetail', { endpointId, password }));
  });
  const discardDialog = useDiscardConfirmation(formState.isDirty && exitAction === null);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  return {
    control,
    discardDialog,
    mode: edit?.mode ?? 'create',
    isSaving: save.isPending,
    error: save.errorMessage,
    onSave: () => void handleSubmit((request) => save.runAction(request))(),
    onBack: () => navigation.goBack(),
  };
}
