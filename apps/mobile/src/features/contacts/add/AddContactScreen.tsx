import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { AddContactView } from './AddContactView';
import { OtherServerView } from './OtherServerView';
import { useAddContactForm } from './use-add-contact-form';

export function AddContactScreen({ route }: ScreenProps<'AddContact'>): ReactElement {
  const ownServerUrl = useSession().serverUrl;
  const { serverUrl = ownServerUrl } = route.params ?? {};
  const form = useAddContactForm(route.params);

  if (serverUrl === ownServerUrl) return <AddContactView {...form} />;
  return (
    <OtherServerView linkServerUrl={serverUrl} ownServerUrl={ownServerUrl} onBack={form.onBack} />
  );
}
