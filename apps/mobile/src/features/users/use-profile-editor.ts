import type { UserChanges } from '@all-one/client';
import { useAsyncAction } from '../../session/use-async-action';
import { useCurrentUser, useSession } from '../../session/use-session';
import type { DiscardChangesDialogProps } from '../../ui/DiscardChangesDialog';
import { useFormExit } from '../../ui/use-form-exit';
import { useToast } from '../../ui/use-toast';
import type { ImagePickerSheetProps } from '../attachments/ImagePickerSheet';
import { usePhotoField } from '../attachments/use-photo-field';
import type { ProfileFormProps } from './ProfileForm';
import { useProfileForm, type ProfileValues } from './use-profile-form';

interface ProfileEditor {
  form: ProfileFormProps;
  photoSheet: ImagePickerSheetProps;
  discardDialog: DiscardChangesDialogProps;
}

/** The state that Profile setup and Profile share. Nothing is uploaded before the user saves. */
export function useProfileEditor(onSaved?: () => void): ProfileEditor {
  const { account } = useSession();
  const user = useCurrentUser();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useProfileForm(user);

  const updateAction = useAsyncAction(async (changes: UserChanges, onSuccess: () => void) => {
    await account.updateCurrentUser(changes);
    showToast('Profile saved');
    onSuccess();
  });
  const avatar = usePhotoField({
    savedAttachmentId: user.avatarId,
    sheetTitle: 'Profile photo',
    onChange: updateAction.clearError,
  });
  const hasChanges = formState.isDirty || avatar.image !== undefined;
  const { discardDialog, exitSavedForm } = useFormExit(hasChanges);

  function saveProfile({ discoverable, ...values }: ProfileValues): void {
    // An untouched switch must not undo an opt-out that another device made in the meantime.
    const isToggled = discoverable !== formState.defaultValues?.discoverable;
    const changes = { ...values, ...(isToggled && { discoverable }), avatar: avatar.image };
    updateAction.runAction(changes, () => exitSavedForm(() => onSaved?.()));
  }

  return {
    form: {
      control,
      userId: user.id,
      avatarUri: avatar.uri,
      isSaving: updateAction.isPending,
      error: updateAction.errorMessage,
      onEditPhoto: avatar.openSheet,
      onSave: () => void handleSubmit(saveProfile)(),
    },
    photoSheet: avatar.sheet,
    discardDialog,
  };
}
