import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import {
  DiscardChangesDialog,
  type DiscardChangesDialogProps,
} from '../../../ui/DiscardChangesDialog';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { SubmitButton } from '../../../ui/SubmitButton';
import { SharingTerms } from '../sharing/SharingTerms';
import { NameField } from './NameField';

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
        <NameField
          control={control}
          label="Circle name"
          placeholder="Family"
          emptyMessage="Give the circle a name"
          autoFocus
          // For a new circle, the Enter key only closes the keyboard, which covers the terms.
          onSubmitEditing={isNew ? undefined : onSubmit}
        />
        {isNew && <SharingTerms />}
        <SubmitButton
          label={isNew ? 'Create and share location' : 'Save'}
          isLoading={isSubmitting}
          error={error}
          onPress={onSubmit}
        />
      </FormScrollView>
      <DiscardChangesDialog {...props.discardDialog} />
    </Screen>
  );
}
