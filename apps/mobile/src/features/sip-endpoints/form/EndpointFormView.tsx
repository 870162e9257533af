import type { ReactElement } from 'react';
import {
  DiscardChangesDialog,
  type DiscardChangesDialogProps,
} from '../../../ui/DiscardChangesDialog';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { SubmitButton } from '../../../ui/SubmitButton';
import { EndpointFields, type EndpointFieldsProps } from './EndpointFields';

const TITLES = { create: 'New endpoint', rename: 'Rename endpoint', addAddresses: 'Add address' };

export interface EndpointFormViewProps extends EndpointFieldsProps {
  isSaving: boolean;
  error?: string;
  discardDialog: DiscardChangesDialogProps;
  onSave: () => void;
  onBack: () => void;
}

export function EndpointFormView(props: EndpointFormViewProps): ReactElement {
  const { control, mode, error } = props;
  return (
    <Screen variant="grouped">
      <StackHeader title={TITLES[mode]} onBack={props.onBack} />
      <FormScrollView>
        <EndpointFields control={control} mode={mode} />
        <SubmitButton
          label={mode === 'create' ? 'Create endpoint' : 'Save'}
          isLoading={props.isSaving}
          error={error}
          onPress={props.onSave}
        />
      </FormScrollView>
      <DiscardChangesDialog {...props.discardDialog} />
    </Screen>
  );
}
