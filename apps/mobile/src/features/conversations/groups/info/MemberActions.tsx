import type { Conversation, Member } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../../app/navigation/routes';
import { useConfirmedAction } from '../../../../session/use-confirmed-action';
import { useSession } from '../../../../session/use-session';
import { useCallUser } from '../../../calls/use-start-call';
import { useContactList } from '../../../contacts/use-contact-list';
import { isGroupOwner } from '../group-owner';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberDialog } from './RemoveMemberDialog';

interface MemberActionsProps {
  conversation: Conversation;
  member: Member;
  isOpen: boolean;
  onMessage: () => void;
  onClose: () => void;
}

/** A member's sheet, and the confirmation that its Remove action opens. */
export function MemberActions({
  conversation,
  member,
  ...sheetProps
}: MemberActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { userId, conversations } = useSession();
  const removeAction = useConfirmedAction(() =>
    conversations.removeMember(conversation.id, member.id),
  );
  const callUser = useCallUser();
  const isBlocked = useContactList().data?.blockedUsers.some(({ id }) => id === member.id);
  return (
    <>
      <MemberSheet
        {...sheetProps}
        member={member}
        onViewProfile={() => navigation.navigate('PublicProfile', { userId: member.id })}
        onCall={isBlocked ? undefined : () => callUser.runAction(member.id)}
        onRemove={isGroupOwner(conversation, userId) ? removeAction.openDialog : undefined}
      />
      <RemoveMemberDialog {...removeAction.dialog} member={member} />
    </>
  );
}
