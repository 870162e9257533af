import type { Conversation } from '@all-one/protocol';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../../app/navigation/routes';
import { useSession } from '../../../../session/use-session';
import { useSessionValue } from '../../../../session/use-session-value';
import { useCallConversation } from '../../../calls/use-start-call';
import { useGroupSipSummary } from '../../../sip-endpoints/group/use-group-sip-settings';
import { useConversationSettings } from '../../info/use-conversation-settings';
import type { GroupInfoViewProps } from './GroupInfoView';

type GroupInfoState = Omit<GroupInfoViewProps, 'pendingUserId' | 'onSelectMember' | 'onLeave'>;

export function useGroupInfo(conversation: Conversation): GroupInfoState {
  const { id: conversationId } = conversation;
  const navigation = useAppNavigation();
  const { userId, presence } = useSession();
  const callConversation = useCallConversation();
  useEffect(() => presence.watchConversation(conversationId), [presence, conversationId]);

  return {
    ...useConversationSettings(conversation),
    currentUserId: userId,
    onlineUserIds: useSessionValue('presenceChanged', () =>
      presence.getOnlineUserIds(conversationId),
    ),
    sipSummary: useGroupSipSummary(conversationId),
    onOpenConversation: () => navigation.popTo('Conversation', { conversationId }),
    onCall: () => callConversation(conversationId),
    onOpenSipSettings: () => navigation.navigate('GroupSipSettings', { conversationId }),
    onAddMembers: () => navigation.navigate('AddGroupMembers', { conversationId }),
    onEdit: () => navigation.navigate('EditGroup', { conversationId }),
    onBack: () => navigation.goBack(),
  };
}
