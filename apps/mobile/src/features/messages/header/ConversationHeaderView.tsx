import type { Conversation } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { StackHeader } from '../../../ui/StackHeader';
import { ConversationHeading } from './ConversationHeading';
import { getPresenceLabel } from './presence-label';
import { TtlButton } from './TtlButton';

export interface ConversationHeaderViewProps {
  conversation: Conversation;
  currentUserId: string;
  connectionLabel: string | null;
  typingLabel: string | null;
  onlineCount: number;
  canSend: boolean;
  onOpenInfo: () => void;
  onChangeTtl: (ttlSeconds: number | null) => void;
  onCall: () => void;
  onBack: () => void;
}

export function ConversationHeaderView(props: ConversationHeaderViewProps): ReactElement {
  const { conversation, currentUserId, connectionLabel, typingLabel, onlineCount } = props;
  const subtitle = connectionLabel ?? typingLabel ?? getPresenceLabel(conversation, onlineCount);
  const actions = props.canSend && (
    <>
      <TtlButton ttlSeconds={conversation.defaultTtlSeconds} onChange={props.onChangeTtl} />
      <IconButton icon={Phone} label="Call" onPress={props.onCall} />
    </>
  );
  return (
    <StackHeader hasSeparator actions={actions} onBack={props.onBack}>
      <ConversationHeading
        conversation={conversation}
        currentUserId={currentUserId}
        subtitle={subtitle}
        subtitleColor={subtitle === typingLabel ? 'accent' : undefined}
        onPress={props.onOpenInfo}
      />
    </StackHeader>
  );
}
