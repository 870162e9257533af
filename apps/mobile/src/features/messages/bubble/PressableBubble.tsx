import { useRef, type ReactElement } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Pressable } from '../../../ui/Pressable';
import { useMessageContext } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';
import { getBubbleAccessibilityProps } from './bubble-accessibility';
import { MessageBubble } from './MessageBubble';

const LONG_PRESS_DELAY_MS = 350;
/** A touch that becomes a scroll within this time does not dim the bubble. */
const PRESS_DELAY_MS = 100;

interface PressableBubbleProps {
  item: MessageItem;
  style: StyleProp<ViewStyle>;
}

export function PressableBubble({ item, style }: PressableBubbleProps): ReactElement {
  const context = useMessageContext();
  const bubbleRef = useRef<View>(null);

  function openMenu(): void {
    bubbleRef.current?.measure((_left, _top, width, height, x, y) =>
      context.onOpenMenu(item.message, { x, y, width, height }),
    );
  }

  return (
    <Pressable
      ref={bubbleRef}
      role="article"
      {...getBubbleAccessibilityProps(item, context)}
      disabled={item.message.deletedAt !== null}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS - PRESS_DELAY_MS}
      onLongPress={openMenu}
      style={style}
    >
      <MessageBubble item={item} onLongPress={openMenu} />
    </Pressable>
  );
}
