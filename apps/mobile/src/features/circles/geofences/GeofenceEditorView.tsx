import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import {
  DiscardChangesDialog,
  type DiscardChangesDialogProps,
} from '../../../ui/DiscardChangesDialog';
import { IconButton } from '../../../ui/IconButton';
import { InlineError } from '../../../ui/InlineError';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { SIZES } from '../../../ui/theme';
import { NameField } from '../form/NameField';
import { AreaPicker, type AreaPickerProps } from './AreaPicker';

export interface GeofenceEditorViewProps {
  isNew: boolean;
  control: Control<{ name: string }>;
  areaPicker: AreaPickerProps;
  isSaving: boolean;
  error?: string;
  deleteDialog: ConfirmationState;
  discardDialog: DiscardChangesDialogProps;
  onSave: () => void;
  onDelete: () => void;
  onBack: () => void;
}

/** Does not scroll, because a drag must move the map. The name is at the top, above the keyboard. */
export function GeofenceEditorView(props: GeofenceEditorViewProps): ReactElement {
  const { isNew, areaPicker, error } = props;
  const insets = useSafeAreaInsets();
  return (
    <Screen variant="grouped">
      <StackHeader
        title={isNew ? 'New place' : 'Edit place'}
        actions={
          !isNew && (
            <IconButton
              icon={Trash2}
              label="Delete place"
              color="danger"
              onPress={props.onDelete}
            />
          )
        }
        onBack={props.onBack}
      />
      <View style={[styles.form, { paddingBottom: insets.bottom + 8 }]}>
        <NameField
          control={props.control}
          label="Place name"
          placeholder="Home, School, Work…"
          emptyMessage="Give the place a name"
        />
        <AreaPicker {...areaPicker} />
        {error !== undefined && <InlineError message={error} />}
        <Button
          label="Save place"
          isLoading={props.isSaving}
          isDisabled={!areaPicker.center}
          onPress={props.onSave}
        />
      </View>
      <ConfirmationDialog
        {...props.deleteDialog}
        title="Delete this place?"
        description="Nobody in the circle will get alerts for it any more."
        confirmLabel="Delete"
        isDestructive
      />
      <DiscardChangesDialog {...props.discardDialog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: 12, paddingHorizontal: SIZES.screenMargin },
});
