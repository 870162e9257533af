import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useSession } from '../../../../session/use-session';
import { useUnblockedContacts } from '../../../contacts/use-unblocked-contacts';
import { useOpenConversation } from '../../use-open-conversation';
import { GroupEditor } from './GroupEditor';

export function NewGroupDetailsScreen({ route }: ScreenProps<'NewGroupDetails'>): ReactElement {
  const { memberIds } = route.params;
  const { conversations } = useSession();
  const { data: contacts } = useUnblockedContacts();
  const openConversation = useOpenConversation();
  return (
    <GroupEditor
      invitees={contacts?.filter((contact) => memberIds.includes(contact.id))}
      saveGroup={(details) => conversations.createGroup({ ...details, memberIds })}
      onSaved={openConversation}
    />
  );
}
