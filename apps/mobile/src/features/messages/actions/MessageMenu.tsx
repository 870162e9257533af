import type { ReactElement, RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../../../ui/Overlay';
import { ROW_MARGIN } from '../bubble/bubble-style';
import { MessageBubble } from '../bubble/MessageBubble';
import { MessageContext, useMessageContext } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';
import { MenuActionList } from './MenuActionList';
import { MenuBackdrop } from './MenuBackdrop';
import { canReact, findReactionEmoji, type MessageAction } from './message-actions';
import { QUICK_REACTIONS_HEIGHT, QuickReactions } from './QuickReactions';

const GAP = 8;

interface MessageMenuProps {
  item: MessageItem;
  bubbleFrame: LayoutRectangle;
  blurTargetRef?: RefObject<View | null>;
  onClose: () => void;
}

export function MessageMenu({
  item,
  bubbleFrame,
  blurTargetRef,
  onClose,
}: MessageMenuProps): ReactElement {
  const { message } = item;
  const context = useMessageContext();
  const insets = useSafeAreaInsets();
  const maxBubbleHeight = useWindowDimensions().height * 0.4;
  const hasReactions = canReact(message, context.canSend);
  const spacerHeight =
    bubbleFrame.y - insets.top - GAP - (hasReactions ? QUICK_REACTIONS_HEIGHT : 0);
  const marginLeft = message.isOwn ? 0 : bubbleFrame.x - ROW_MARGIN;

  function selectAction(action: MessageAction): void {
    onClose();
    context.onAction(action, message);
  }

  function selectEmoji(emoji: string): void {
    onClose();
    context.onToggleReaction(message, emoji);
  }

  return (
    <Overlay label="Message actions" onClose={onClose}>
      <MessageContext value={context}>
        <MenuBackdrop blurTargetRef={blurTargetRef} onPress={onClose} />
        <View
          style={[
            styles.menu,
            message.isOwn && styles.ownMenu,
            { paddingTop: insets.top, paddingBottom: insets.bottom + GAP },
          ]}
        >
          <View style={[styles.topSpacer, { height: Math.max(spacerHeight, 0) }]} />
          {hasReactions && (
            <QuickReactions
              selectedEmoji={findReactionEmoji(message, context.currentUserId)}
              onSelect={selectEmoji}
              onShowAll={() => selectAction('react')}
            />
          )}
          <View
            aria-hidden
            style={[styles.bubble, { marginLeft, width: Math.ceil(bubbleFrame.width) + 1 }]}
          >
            <MessageBubble item={item} maxHeight={maxBubbleHeight} />
          </View>
          <MenuActionList message={message} style={{ marginLeft }} onSelect={selectAction} />
        </View>
      </MessageContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    flex: 1,
    alignItems: 'flex-start',
    paddingHorizontal: ROW_MARGIN,
    pointerEvents: 'box-none',
  },
  ownMenu: { alignItems: 'flex-end' },
  // It keeps the bubble at bubbleFrame.y, and shrinks first if the actions would overflow.
  topSpacer: { flexShrink: 1000 },
  bubble: { marginVertical: GAP, pointerEvents: 'none' },
});
