import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export interface MembershipEndedStateProps {
  onOpenConversationList: () => void;
}

export function MembershipEndedState({
  onOpenConversationList,
}: MembershipEndedStateProps): ReactElement {
  return (
    <EmptyState
      icon={MessageCircleOff}
      satelliteIcons={[UsersRound, Lock, LogOut]}
      title="You're no longer a member"
      description="You left this chat or were removed from it, so its messages are no longer on your devices."
    >
      <Button label="Back to Chats" onPress={onOpenConversationList} />
    </EmptyState>
  );
}
