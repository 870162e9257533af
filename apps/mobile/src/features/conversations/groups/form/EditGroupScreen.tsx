import type { GroupChanges } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../../app/navigation/routes';
import { useSession } from '../../../../session/use-session';
import { GroupLoader } from '../GroupLoader';
import { GroupEditor } from './GroupEditor';

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  return <GroupLoader conversationId={route.params.conversationId} component={EditGroup} />;
}

function EditGroup({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const { conversations } = useSession();

  async function saveGroup(changes: GroupChanges): Promise<string> {
    await conversations.updateGroup(conversation.id, changes);
    return conversation.id;
  }

  return (
    <GroupEditor
      conversation={conversation}
      saveGroup={saveGroup}
      onSaved={() => navigation.goBack()}
    />
  );
}
