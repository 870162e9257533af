import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Radar from 'lucide-react-native/icons/radar';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { formatPhoneNumber } from '../../users/phone-number';

const NO_BREAK_SPACE = '\u00a0';

export interface NoConversationsProps {
  phoneNumber: string;
  onNewConversation: () => void;
  onOpenNearby: () => void;
}

export function NoConversations({
  phoneNumber,
  onNewConversation,
  onOpenNearby,
}: NoConversationsProps): ReactElement {
  return (
    <EmptyState
      icon={MessageCircle}
      satelliteIcons={[Mic, ImageIcon, Timer]}
      title="No chats yet"
      description={
        <>
          Message a friend by their number, or meet someone close by. Your number is{' '}
          <Text variant="subhead" weight="semibold">
            {formatPhoneNumber(phoneNumber).replace(' ', NO_BREAK_SPACE)}
          </Text>
          .
        </>
      }
    >
      <Button label="New chat" icon={SquarePen} onPress={onNewConversation} />
      <Button label="Nearby" variant="tinted" icon={Radar} onPress={onOpenNearby} />
    </EmptyState>
  );
}
