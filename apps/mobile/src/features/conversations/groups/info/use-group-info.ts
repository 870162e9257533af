import type { Conversation } from '@all-one/protocol';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../../app/navigation/routes';
import { useSession } from '../../../../session/use-session';
import { useSessionValue } from '../../../../session/use-session-value';
import { useGroupSipSummary } from '../../../sip-endpoints/group/use-group-sip-settings';
import { useConversationSettings } from '../../settings/use-conversation-settings';
import type { GroupInfoViewProps } from './GroupInfoView';

type GroupInfoState = Omit<GroupInfoViewProps, 'pendingUserId' | 'onSelectMember' | 'onLeave'>;

export function useGroupInfo(conversation: Conversation): GroupInfoState {
  const { id: conversationId } = conversation;
  const navigation = useAppNavigation();
  const { userId, presence } = useSession();
  useEffect(() => presence.watchConversation(conversationId), [presence, conversationId]);

  return {
    ...useConversationSettings(conversation),
    currentUserId: userId,
    onlineUserIds: useSessionValue('presenceChanged', () =>
      presence.getOnlineUserIds(conversationId),
    ),
    sipSummary: useGroupSipSummary(conversationId),
    onOpenSipSettings: () => navigation.navigate('GroupSipSettings', { conversationId }),
    onAddMembers: () => navigation.navigate('AddGroupMembers', { conversationId }),
    onEdit: () => navigation.navigate('EditGroup', { conversationId }),
    onBack: () => navigation.goBack(),
  };
}
