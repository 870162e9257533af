import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES, type ColorName } from '../../../ui/theme';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';

interface ConversationHeadingProps {
  conversation: Conversation;
  currentUserId: string;
  subtitle: string | null;
  subtitleColor?: ColorName;
  onPress: () => void;
}

/** The avatar, title and status in a conversation's header. */
export function ConversationHeading({
  conversation,
  currentUserId,
  subtitle,
  subtitleColor = 'secondaryText',
  onPress,
}: ConversationHeadingProps): ReactElement {
  const title = getConversationTitle(conversation, currentUserId);
  return (
    <Pressable
      aria-label="Chat info"
      aria-valuetext={subtitle === null ? title : `${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={styles.heading}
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
            color={subtitleColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZES.touchTarget },
  text: { flex: 1 },
  subtitle: { marginTop: -2 },
});
