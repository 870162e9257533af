import { MAX_TITLE_LENGTH } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import {
  DiscardChangesDialog,
  type DiscardChangesDialogProps,
} from '../../../ui/DiscardChangesDialog';
import { FormScrollView } from '../../../ui/FormScrollView';
import { FormTextField } from '../../../ui/FormTextField';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { SharingTerms } from '../sharing/SharingTerms';

export const INVALID_NAME_MESSAGE = `Enter a name of up to ${MAX_TITLE_LENGTH} characters.`;

export interface CircleFormViewProps {
  isNew: boolean;
  control: Control<{ name: string }>;
  isSubmitting: boolean;
  error?: string;
  discardDialog: DiscardChangesDialogProps;
  onSubmit: () => void;
  onBack: () => void;
}

export function CircleFormView(props: CircleFormViewProps): ReactElement {
  const { isNew, control, isSubmitting, error, onSubmit } = props;
  return (
    <Screen variant="grouped">
      <StackHeader title={isNew ? 'New circle' : 'Rename circle'} onBack={props.onBack} />
      <FormScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Circle name"
          placeholder="Family"
          variant="card"
          autoFocus
          enterKeyHint="done"
          characterLimit={MAX_TITLE_LENGTH}
          invalidMessage={INVALID_NAME_MESSAGE}
          error={error}
          // For a new circle, the Enter key only closes the keyboard, which covers the terms.
          onSubmitEditing={isNew ? undefined : onSubmit}
        />
        {isNew && <SharingTerms />}
        <Button
          label={isNew ? 'Create and share location' : 'Save'}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      </FormScrollView>
      <DiscardChangesDialog {...props.discardDialog} />
    </Screen>
  );
}
