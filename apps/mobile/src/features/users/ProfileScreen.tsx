import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { useCurrentUser } from '../../session/use-session';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { ImagePickerSheet } from '../attachments/ImagePickerSheet';
import { ProfileView } from './ProfileView';
import { useCopyPhoneNumber } from './use-copy-phone-number';
import { useProfileEditor } from './use-profile-editor';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { phoneNumber, email } = useCurrentUser();
  const copyPhoneNumber = useCopyPhoneNumber();
  const { form, photoSheet, isSaved, hasUnsavedChanges } = useProfileEditor();
  const discardDialog = useDiscardConfirmation(hasUnsavedChanges);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <ProfileView
        form={form}
        phoneNumber={phoneNumber}
        email={email}
        onCopyPhoneNumber={() => copyPhoneNumber(phoneNumber)}
        onBack={() => navigation.goBack()}
      />
      <ImagePickerSheet {...photoSheet} />
      <DiscardChangesDialog {...discardDialog} />
    </>
  );
}
