import { MAX_TITLE_LENGTH } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../ui/FormTextField';
import type { EndpointEdit } from '../routes';
import { getAllowedIpsMessage, type EndpointForm } from './endpoint-form';

export interface EndpointFieldsProps {
  control: EndpointForm['control'];
  mode: 'create' | EndpointEdit['mode'];
}

export function EndpointFields({ control, mode }: EndpointFieldsProps): ReactElement {
  const [label, allowedIps] = useWatch({ control, name: ['label', 'allowedIps'] });
  const addressAdvice =
    mode === 'create'
      ? 'Not sure? Leave this empty, and allow its address after its first attempt.'
      : 'You can paste several at once.';
  return (
    <>
      {mode !== 'addAddresses' && (
        <FormTextField
          control={control}
          name="label"
          label="Label"
          variant="card"
          placeholder="Front desk, Office PBX…"
          hint="People see this when it calls them."
          autoFocus
          enterKeyHint="done"
          characterLimit={MAX_TITLE_LENGTH}
          invalidMessage={
            label.trim() === ''
              ? 'Give the endpoint a label'
              : `Use up to ${MAX_TITLE_LENGTH} characters`
          }
        />
      )}
      {mode !== 'rename' && (
        <FormTextField
          control={control}
          name="allowedIps"
          label={mode === 'create' ? 'Allowed addresses' : 'Address or range'}
          variant="card"
          placeholder="203.0.113.7, 198.51.100.0/24…"
          hint={`The IP addresses or CIDR ranges that it connects from. ${addressAdvice}`}
          autoFocus={mode === 'addAddresses'}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          invalidMessage={getAllowedIpsMessage(allowedIps)}
        />
      )}
    </>
  );
}
