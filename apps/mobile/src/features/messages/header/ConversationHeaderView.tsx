import type { Conversation } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Pressable } from '../../../ui/Pressable';
import { StackHeader } from '../../../ui/StackHeader';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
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
  const title = getConversationTitle(conversation, currentUserId);
  const subtitle = connectionLabel ?? typingLabel ?? getPresenceLabel(conversation, onlineCount);
  const actions = props.canSend && (
    <>
      <TtlButton ttlSeconds={conversation.defaultTtlSeconds} onChange={props.onChangeTtl} />
      <IconButton icon={Phone} label="Call" onPress={props.onCall} />
    </>
  );
  return (
    <StackHeader hasSeparator actions={actions} onBack={props.onBack}>
      <Pressable
        aria-label="Chat info"
        aria-valuetext={subtitle === null ? title : `${title}, ${subtitle}`}
        onPress={() => props.onOpenInfo()}
        style={styles.info}
      >
        <ConversationAvatar conversation={conversation} currentUserId={currentUserId} size={38} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant="headline"
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            directionFrom={title}
          >
            {title}
          </Text>
          {subtitle !== null && (
            <Text
              variant="footnote"
              color={subtitle === typingLabel ? 'accent' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  info: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZES.touchTarget },
  text: { flex: 1 },
  subtitle: { marginTop: -2 },
});
