import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../../session/use-session';
import { formatPhoneNumber } from '../../users/phone-number';
import { useCopyPhoneNumber } from '../../users/use-copy-phone-number';
import { ContactCodeView } from './ContactCodeView';

export function ContactCodeScreen({ navigation }: ScreenProps<'ContactCode'>): ReactElement {
  const { sharing } = useServices();
  const { serverUrl } = useSession();
  const user = useCurrentUser();
  const copyPhoneNumber = useCopyPhoneNumber();
  const showErrorToast = useErrorToast();

  function shareLink(linkUrl: string): void {
    const text = `My All One Messenger number is ${formatPhoneNumber(user.phoneNumber)}.\n${linkUrl}`;
    sharing.shareText(text).catch(showErrorToast);
  }

  return (
    <ContactCodeView
      user={user}
      serverUrl={serverUrl}
      onShareLink={shareLink}
      onCopyPhoneNumber={() => copyPhoneNumber(user.phoneNumber)}
      onScanCode={() => navigation.replace('ScanContactCode')}
      onBack={() => navigation.goBack()}
    />
  );
}
