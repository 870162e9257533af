import type { NewGroup } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../../../session/use-async-action';
import type { DiscardChangesDialogProps } from '../../../../ui/DiscardChangesDialog';
import { useDiscardConfirmation } from '../../../../ui/use-discard-confirmation';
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
  /** Leaves the screen. It must keep its identity between renders. */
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
  const [savedId, setSavedId] = useState<string | null>(null);
  const save = useAsyncAction(async (details: GroupDetails) => {
    setSavedId(await saveGroup(details));
  });
  const photo = usePhotoField({
    savedAttachmentId: conversation?.photoId ?? null,
    sheetTitle: 'Group photo',
    onChange: save.clearError,
  });
  const hasChanges = formState.isDirty || photo.image !== undefined;
  const discardDialog = useDiscardConfirmation(hasChanges && savedId === null);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (savedId !== null) onSaved(savedId);
  }, [savedId, onSaved]);

  function submitValues({ title }: GroupValues): void {
    save.runAction({ title, photo: photo.image });
  }

  return {
    form: {
      control,
      conversationId: conversation?.id,
      photoUri: photo.uri,
      isSaving: save.isPending,
      error: save.errorMessage,
      onEditPhoto: photo.openSheet,
      onSave: () => void handleSubmit(submitValues)(),
    },
    photoSheet: photo.sheet,
    discardDialog,
  };
}
