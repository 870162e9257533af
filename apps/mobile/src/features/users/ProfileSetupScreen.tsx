import type { ReactElement } from 'react';
import { useErrorToast } from '../../session/use-error-toast';
import { useSession } from '../../session/use-session';
import { ImagePickerSheet } from '../attachments/ImagePickerSheet';
import { ProfileSetupView } from './ProfileSetupView';
import { useProfileEditor } from './use-profile-editor';

/** Saving a display name makes RootNavigator replace this screen with the tabs. */
export function ProfileSetupScreen(): ReactElement {
  const session = useSession();
  const showErrorToast = useErrorToast();
  const { form, photoSheet } = useProfileEditor();
  return (
    <>
      <ProfileSetupView
        form={form}
        onSignOut={() => void session.signOut().catch(showErrorToast)}
      />
      <ImagePickerSheet {...photoSheet} />
    </>
  );
}
