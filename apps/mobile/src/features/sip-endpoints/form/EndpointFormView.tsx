import { MAX_TITLE_LENGTH } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import {
  DiscardChangesDialog,
  type DiscardChangesDialogProps,
} from '../../../ui/DiscardChangesDialog';
import { FormScrollView } from '../../../ui/FormScrollView';
import { FormTextField } from '../../../ui/FormTextField';
import { InlineError } from '../../../ui/InlineError';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { getAllowedIpsMessage, type EndpointForm, type EndpointFormValues } from './endpoint-form';

export interface EndpointFormViewProps {
  control: EndpointForm['control'];
  focusedField?: keyof EndpointFormValues;
  isNew: boolean;
  isSaving: boolean;
  error?: string;
  discardDialog: DiscardChangesDialogProps;
  onSave: () => void;
  onBack: () => void;
}

export function EndpointFormView(props: EndpointFormViewProps): ReactElement {
  const { control, focusedField, isNew, error } = props;
  const [label, allowedIps] = useWatch({ control, name: ['label', 'allowedIps'] });
  return (
    <Screen variant="grouped">
      <StackHeader title={isNew ? 'New endpoint' : 'Edit endpoint'} onBack={props.onBack} />
      <FormScrollView>
        <FormTextField
          control={control}
          name="label"
          label="Label"
          variant="card"
          placeholder="Front desk, Office PBX…"
          hint="People see this when it calls them."
          autoFocus={focusedField === 'label'}
          enterKeyHint="done"
          characterLimit={MAX_TITLE_LENGTH}
          invalidMessage={
            label.trim() === ''
              ? 'Give the endpoint a label'
              : `Use up to ${MAX_TITLE_LENGTH} characters`
          }
        />
        <FormTextField
          control={control}
          name="allowedIps"
          label="Allowed addresses"
          variant="card"
          placeholder="203.0.113.7, 198.51.100.0/24…"
          hint="The IP addresses or CIDR ranges that it connects from. Not sure? Leave this empty, and allow its address after its first attempt."
          autoFocus={focusedField === 'allowedIps'}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          invalidMessage={getAllowedIpsMessage(allowedIps)}
        />
        <Button
          label={isNew ? 'Create endpoint' : 'Save'}
          isLoading={props.isSaving}
          onPress={props.onSave}
        />
        {error !== undefined && <InlineError message={error} />}
      </FormScrollView>
      <DiscardChangesDialog {...props.discardDialog} />
    </Screen>
  );
}
