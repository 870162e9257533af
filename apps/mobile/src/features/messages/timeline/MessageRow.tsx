import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { createThemedStyles, DURATIONS_MS } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { AttachmentAvatar } from '../../attachments/AttachmentAvatar';
import { SwipeToReply } from '../actions/SwipeToReply';
import {
  MAX_BUBBLE_WIDTH,
  MAX_LARGE_TEXT_BUBBLE_WIDTH,
  ROW_MARGIN,
  SENDER_COLUMN_WIDTH,
} from '../bubble/bubble-style';
import { PressableBubble } from '../bubble/PressableBubble';
import { ReactionPills } from '../bubble/ReactionPills';
import { SendFailure } from '../bubble/SendFailure';
import { TtlCover } from '../TtlCover';
import { MessageTransition } from './MessageTransition';
import type { MessageItem } from './timeline-items';

const HIGHLIGHT_EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.slow);

interface MessageRowProps {
  item: MessageItem;
  isHighlighted: boolean;
}

export function MessageRow({ item, isHighlighted }: MessageRowProps): ReactElement {
  const { message, isSenderShown, isGroupedWithNext } = item;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={isGroupedWithNext ? styles.groupedRow : styles.row}>
      {isHighlighted && (
        <Animated.View
          testID="message-highlight"
          exiting={HIGHLIGHT_EXITING_ANIMATION}
          style={[StyleSheet.absoluteFill, styles.highlight]}
        />
      )}
      <SwipeToReply message={message}>
        <MessageTransition message={message} style={styles.content}>
          <View style={[styles.line, message.isOwn && styles.ownLine]}>
            {isSenderShown && (
              <View style={styles.senderColumn}>
                {!isGroupedWithNext && (
                  <AttachmentAvatar
                    name={item.senderName}
                    colorSeed={message.senderId}
                    attachmentId={item.senderAvatarId}
                    size={28}
                  />
                )}
              </View>
            )}
            <PressableBubble item={item} style={hasLargeText ? styles.wideBubble : styles.bubble} />
          </View>
          {message.reactions.length > 0 && (
            <TtlCover ttlSeconds={message.ttlSeconds}>
              <ReactionPills message={message} style={isSenderShown && styles.indented} />
            </TtlCover>
          )}
          <SendFailure message={message} />
        </MessageTransition>
      </SwipeToReply>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginBottom: 10 },
  groupedRow: { marginBottom: 2 },
  highlight: { marginVertical: -2, backgroundColor: colors.messageHighlight },
  content: { paddingHorizontal: ROW_MARGIN },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  senderColumn: { width: SENDER_COLUMN_WIDTH },
  bubble: { maxWidth: MAX_BUBBLE_WIDTH },
  wideBubble: { maxWidth: MAX_LARGE_TEXT_BUBBLE_WIDTH },
  indented: { marginLeft: SENDER_COLUMN_WIDTH },
}));
