import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { useCurrentUser } from '../../session/use-session';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { ImagePickerSheet } from '../attachments/ImagePickerSheet';
import { ProfileView } from './ProfileView';
import { useCopyPhoneNumber } from './use-copy-phone-number';
import { useProfileEditor } from './use-profile-editor';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { phoneNumber, email } = useCurrentUser();
  const copyPhoneNumber = useCopyPhoneNumber();
  const { form, photoSheet, discardDialog } = useProfileEditor(() => navigation.goBack());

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
