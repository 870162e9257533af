import type { NewGroup } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useAsyncAction } from '../../../../session/use-async-action';
import type { DiscardChangesDialogProps } from '../../../../ui/DiscardChangesDialog';
import { useFormExit } from '../../../../ui/use-form-exit';
import type { ImagePickerSheetProps } from '../../../attachments/ImagePickerSheet';
import { usePhotoField } from '../../../attachments/use-photo-field';
import type { GroupFormState } from './GroupFormView';
import { useGroupForm, type GroupValues } from './use-group-form';

type GroupDetails = Pick<NewGroup, 'title' | 'photo'>;

export interface GroupEditorOptions {
  /** Omitted for a new group. */
  conversation?: Conversation;
  /** Resolves to the group's id. */
  saveGroup: (details: GroupDetails) => Promise<string>;
  /** Leaves the screen. */
  onSaved: (conversationId: string) => void;
}

interface GroupEditorState {
  form: GroupFormState;
  photoSheet: ImagePickerSheetProps;
  discardDialog: DiscardChangesDialogProps;
}

export function useGroupEditor({
  conversation,
  saveGroup,
  onSaved,
}: GroupEditorOptions): GroupEditorState {
  const { control, handleSubmit, formState } = useGroupForm(conversation?.title ?? '');
  const saveAction = useAsyncAction(async (details: GroupDetails, onSuccess: typeof onSaved) => {
    onSuccess(await saveGroup(details));
  });
  const photo = usePhotoField({
    savedAttachmentId: conversation?.photoId ?? null,
    sheetTitle: 'Group photo',
    onChange: saveAction.clearError,
  });
  const hasChanges = formState.isDirty || photo.image !== undefined;
  const { discardDialog, exitSavedForm } = useFormExit(hasChanges);

  function submitValues({ title }: GroupValues): void {
    saveAction.runAction({ title, photo: photo.image }, (conversationId) =>
      exitSavedForm(() => onSaved(conversationId)),
    );
  }

  return {
    form: {
      control,
      conversationId: conversation?.id,
      photoUri: photo.uri,
      isSaving: saveAction.isPending,
      error: saveAction.errorMessage,
      onEditPhoto: photo.openSheet,
      onSave: () => void handleSubmit(submitValues)(),
    },
    photoSheet: photo.sheet,
    discardDialog,
  };
}
