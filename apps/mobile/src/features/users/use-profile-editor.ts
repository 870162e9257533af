import type { LocalImage } from '@all-one/client';
import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services';
import { getErrorMessage } from '../../session/error-messages';
import { useAsyncAction } from '../../session/use-async-action';
import { useCurrentUser, useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import type { ImagePickerSheetProps } from '../attachments/ImagePickerSheet';
import { useAttachmentUri } from '../attachments/use-attachment-uri';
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
  const { imagePicker } = useServices();
  const { account } = useSession();
  const user = useCurrentUser();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useProfileForm(user);
  const savedAvatar = useAttachmentUri(user.avatarId, 'full');
  // Undefined keeps the saved avatar, and null removes it.
  const [avatar, setAvatar] = useState<LocalImage | null>();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const avatarUri = avatar === undefined ? savedAvatar.uri : (avatar?.uri ?? null);

  useEffect(() => {
    if (avatar) return () => imagePicker.releaseImage(avatar);
  }, [avatar, imagePicker]);

  const update = useAsyncAction(async (values: ProfileValues) => {
    await account.updateCurrentUser({ ...values, avatar });
    showToast('Profile saved');
    setIsSaved(true);
  });

  function changeAvatar(image: LocalImage | null | undefined): void {
    setAvatar(image);
    update.clearError();
  }

  return {
    form: {
      control,
      userId: user.id,
      avatarUri,
      isSaving: update.isPending,
      error: update.error ? getErrorMessage(update.error) : undefined,
      onEditPhoto: () => setIsPhotoSheetOpen(true),
      onSave: () => void handleSubmit(update.runAction)(),
    },
    photoSheet: {
      isOpen: isPhotoSheetOpen,
      title: 'Profile photo',
      onPick: ([image]) => changeAvatar(image),
      onRemove: avatarUri ? () => changeAvatar(null) : undefined,
      onClose: () => setIsPhotoSheetOpen(false),
    },
    isSaved,
    hasUnsavedChanges: (formState.isDirty || avatar !== undefined) && !isSaved,
  };
}
