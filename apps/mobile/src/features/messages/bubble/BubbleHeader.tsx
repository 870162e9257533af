import Forward from 'lucide-react-native/icons/forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { getHue, useTheme } from '../../../ui/theme';
import { useMessageContext } from '../message-context';
import { hasOriginalMessage } from '../quote';
import type { MessageItem } from '../timeline/timeline-items';
import { getBubbleColors } from './bubble-style';
import { QuoteBox } from './QuoteBox';

interface BubbleHeaderProps {
  item: MessageItem;
  onLongPress?: () => void;
}

/** The sender's name, the "Forwarded" mark and the quote, where the message has them. */
export function BubbleHeader({ item, onLongPress }: BubbleHeaderProps): ReactElement | null {
  const { message, senderName, quote } = item;
  const { onAction, Thumbnail } = useMessageContext();
  const { hueTextColors } = useTheme();
  const colors = getBubbleColors(message);
  const hasName = item.isSenderShown && !item.isGroupedWithPrevious;
  if (!hasName && !message.isForwarded && !quote) return null;

  return (
    <View style={[styles.header, message.image && styles.aboveImage]}>
      {hasName && (
        <Text
          variant="footnote"
          weight="semibold"
          align="left"
          numberOfLines={1}
          directionFrom={senderName}
          style={{ color: hueTextColors[getHue(message.senderId)] }}
        >
          {senderName}
        </Text>
      )}
      {message.isForwarded && (
        <View style={styles.forwarded}>
          <Icon icon={Forward} color={colors.secondaryText} size={14} />
          <Text variant="footnote" color={colors.secondaryText}>
            Forwarded
          </Text>
        </View>
      )}
      {quote && (
        <Pressable
          disabled={!hasOriginalMessage(quote)}
          onPress={() => onAction('showOriginal', message)}
          onLongPress={onLongPress}
          style={styles.quote}
        >
          <QuoteBox quote={quote} colors={colors} Thumbnail={Thumbnail} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 3, marginBottom: -6, paddingHorizontal: 12, paddingTop: 7 },
  aboveImage: { marginBottom: 5 },
  forwarded: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  quote: { marginHorizontal: -5, marginBottom: 3 },
});
