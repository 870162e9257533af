import type { Conversation, Member } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../../app/navigation/routes';
import { useConfirmedAction } from '../../../../session/use-confirmed-action';
import { useSession } from '../../../../session/use-session';
import { useOpenDirectConversation } from '../../use-open-conversation';
import { GroupLoader } from '../GroupLoader';
import { LeaveGroupDialog } from '../LeaveGroupDialog';
import { GroupInfoView } from './GroupInfoView';
import { MemberActions } from './MemberActions';
import { useGroupInfo } from './use-group-info';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  return <GroupLoader conversationId={route.params.conversationId} component={GroupInfo} />;
}

function GroupInfo({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const { userId, conversations } = useSession();
  const { pendingUserId, openDirectConversation } = useOpenDirectConversation();
  // The member stays set after the sheet closes, for its animation and the removal dialog.
  const [memberSheet, setMemberSheet] = useState<{ member: Member; isOpen: boolean }>();
  const leaveAction = useConfirmedAction(async () => {
    await conversations.leaveGroup(conversation.id);
    if (navigation.isFocused()) navigation.popToTop();
  });

  return (
    <>
      <GroupInfoView
        {...useGroupInfo(conversation)}
        pendingUserId={pendingUserId}
        onSelectMember={(member) => setMemberSheet({ member, isOpen: true })}
        onLeave={leaveAction.openDialog}
      />
      {memberSheet && (
        <MemberActions
          {...memberSheet}
          conversation={conversation}
          onMessage={() => openDirectConversation(memberSheet.member.id)}
          onClose={() => setMemberSheet({ ...memberSheet, isOpen: false })}
        />
      )}
      <LeaveGroupDialog
        {...leaveAction.dialog}
        conversation={conversation}
        currentUserId={userId}
      />
    </>
  );
}
