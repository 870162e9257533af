import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERSON_ROW_AVATAR_SIZE } from '../../ui/PersonRow';
import { RowContainer, type RowContainerProps } from '../../ui/RowContainer';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { getConversationTitle } from './conversation-title';
import { ConversationAvatar } from './ConversationAvatar';

interface ActivityRowProps extends RowContainerProps {
  conversation: Conversation;
  currentUserId: string;
  titleColor?: ColorName;
  time: string;
  /** What a screen reader announces in place of `children`. */
  description: string;
}

/** A call or a message in a list that spans conversations. `children` form the second line. */
export function ActivityRow({
  conversation,
  currentUserId,
  titleColor = 'text',
  time,
  description,
  children,
  ...containerProps
}: ActivityRowProps): ReactElement {
  const title = getConversationTitle(conversation, currentUserId);
  return (
    <RowContainer {...containerProps} aria-label={`${title}, ${description}, ${time}`}>
      <ConversationAvatar
        conversation={conversation}
        currentUserId={currentUserId}
        size={PERSON_ROW_AVATAR_SIZE}
      />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="headline"
            color={titleColor}
            align="left"
            numberOfLines={1}
            directionFrom={title}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {time}
          </Text>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
