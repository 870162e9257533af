import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../../app/navigation/routes';
import { useAsyncAction } from '../../../../session/use-async-action';
import { useSession } from '../../../../session/use-session';
import { GroupLoader } from '../GroupLoader';
import { MemberPickerView } from './MemberPickerView';
import { useMemberPicker } from './use-member-picker';

export function AddMembersScreen({ route }: ScreenProps<'AddGroupMembers'>): ReactElement {
  return <GroupLoader conversationId={route.params.conversationId} component={AddMembers} />;
}

function AddMembers({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const { conversations } = useSession();
  // Fixed on mount, so that the added contacts do not vanish from the list while it closes.
  const [memberIds] = useState(() => conversation.members.map((member) => member.id));
  const picker = useMemberPicker(memberIds);
  const { runAction, isPending, errorMessage } = useAsyncAction(async (userIds: string[]) => {
    await conversations.addMembers(conversation.id, userIds);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <MemberPickerView
      title="Add members"
      picker={picker}
      submitLabel="Add"
      isSubmitting={isPending}
      error={errorMessage}
      onSubmit={runAction}
    />
  );
}
