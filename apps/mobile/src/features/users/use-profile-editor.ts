import type { UserChanges } from '@all-one/client';
import { useState } from 'react';
import { useAsyncAction } from '../../session/use-async-action';
import { useCurrentUser, useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import type { ImagePickerSheetProps } from '../attachments/ImagePickerSheet';
import { usePhotoField } from '../attachments/use-photo-field';
import type { ProfileFormProps } from './ProfileForm';
import { useProfileForm, type ProfileValues } from './use-profile-form';

interface ProfileEditor {
  form: ProfileFormProps;
  photoSheet: ImagePickerSheetProps;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
}

/** The state that Profile setup and Profile share. Nothing is uploaded before the user saves. */
export function useProfileEditor(): ProfileEditor {
  const { account } = useSession();
  const user = useCurrentUser();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useProfileForm(user);
  const [isSaved, setIsSaved] = useState(false);

  const update = useAsyncAction(async (changes: UserChanges) => {
    await account.updateCurrentUser(changes);
    showToast('Profile saved');
    setIsSaved(true);
  });
  const avatar = usePhotoField({
    savedAttachmentId: user.avatarId,
    sheetTitle: 'Profile photo',
    onChange: update.clearError,
  });

  function saveProfile({ discoverable, ...values }: ProfileValues): void {
    // An untouched switch must not undo an opt-out that another device made in the meantime.
    const isToggled = discoverable !== formState.defaultValues?.discoverable;
    update.runAction({ ...values, ...(isToggled && { discoverable }), avatar: avatar.image });
  }

  return {
    form: {
      control,
      userId: user.id,
      avatarUri: avatar.uri,
      isSaving: update.isPending,
      error: update.errorMessage,
      onEditPhoto: avatar.openSheet,
      onSave: () => void handleSubmit(saveProfile)(),
    },
    photoSheet: avatar.sheet,
    isSaved,
    hasUnsavedChanges: (formState.isDirty || avatar.image !== undefined) && !isSaved,
  };
}
