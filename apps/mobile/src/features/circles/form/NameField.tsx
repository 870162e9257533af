import { MAX_TITLE_LENGTH } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '../../../ui/FormTextField';
import type { TextFieldProps } from '../../../ui/TextField';

interface NameFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  control: Control<{ name: string }>;
  emptyMessage: string;
}

/** The name of a circle or a geofence. */
export function NameField({ control, emptyMessage, ...fieldProps }: NameFieldProps): ReactElement {
  const isEmpty = useWatch({ control, name: 'name' }).trim() === '';
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name="name"
      variant="card"
      enterKeyHint="done"
      characterLimit={MAX_TITLE_LENGTH}
      invalidMessage={isEmpty ? emptyMessage : `Use up to ${MAX_TITLE_LENGTH} characters`}
    />
  );
}
