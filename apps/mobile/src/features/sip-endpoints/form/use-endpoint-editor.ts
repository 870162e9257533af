import type { CreateSipEndpointRequest } from '@all-one/protocol';
import { StackActions } from '@react-navigation/native';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { useFormExit } from '../../../ui/use-form-exit';
import type { EndpointEdit } from '../routes';
import { useEndpointForm } from './endpoint-form';
import type { EndpointFormViewProps } from './EndpointFormView';

export function useEndpointEditor(edit: EndpointEdit | undefined): EndpointFormViewProps {
  const navigation = useAppNavigation();
  const { sipEndpoints } = useSession();
  const { control, handleSubmit, formState } = useEndpointForm(
    { label: edit?.endpoint.label ?? '', allowedIps: '' },
    edit?.mode === 'addAddresses' ? edit.endpoint.allowedIps : undefined,
  );
  const { discardDialog, exitSavedForm } = useFormExit(formState.isDirty);
  const goBack = (): void => navigation.goBack();

  const saveAction = useAsyncAction(async ({ label, allowedIps }: CreateSipEndpointRequest) => {
    if (edit) {
      const changes = edit.mode === 'rename' ? { label } : { allowedIps };
      await sipEndpoints.updateEndpoint(edit.endpoint.id, changes);
      return exitSavedForm(goBack);
    }
    const { id: endpointId, password } = await sipEndpoints.createEndpoint({ label, allowedIps });
    const action = StackActions.replace('SipEndpointDetail', { endpointId, password });
    exitSavedForm(() => navigation.dispatch(action));
  });

  return {
    control,
    discardDialog,
    mode: edit?.mode ?? 'create',
    isSaving: saveAction.isPending,
    error: saveAction.errorMessage,
    onSave: () => void handleSubmit((request) => saveAction.runAction(request))(),
    onBack: goBack,
  };
}
