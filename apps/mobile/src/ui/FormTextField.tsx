import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Shown when the schema rejects the value. A schema's own messages are for developers. */
  invalidMessage: string;
}

/** A TextField bound to a react-hook-form field. `invalidMessage` takes priority over `error`. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.invalid ? invalidMessage : error}
        />
      )}
    />
  );
}
