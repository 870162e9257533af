import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { getActionLabel } from '../actions/message-actions';
import { useMessageContext, type ContentProps } from '../message-context';
import { BUBBLE_PADDING, getBubbleColors } from './bubble-style';
import { LinkedText } from './LinkedText';
import { COLLAPSED_LINE_COUNT } from './long-text';
import { MessageMetadata } from './MessageMetadata';

const HIT_SLOP = { top: 14, bottom: 8 };

export function CollapsedTextContent({ message, onLongPress }: ContentProps): ReactElement {
  const { onAction } = useMessageContext();
  const text = message.body ?? '';
  const colors = getBubbleColors(message);
  return (
    <View style={BUBBLE_PADDING}>
      <Text color={colors.text} directionFrom={text} numberOfLines={COLLAPSED_LINE_COUNT}>
        <LinkedText text={text} colors={colors} onLongPress={onLongPress} />
      </Text>
      <View style={styles.footer}>
        <Pressable
          hitSlop={HIT_SLOP}
          onPress={() => onAction('showFullText', message)}
          onLongPress={onLongPress}
        >
          <Text variant="headline" color={colors.accent}>
            {getActionLabel('showFullText', message)}
          </Text>
        </Pressable>
        <MessageMetadata message={message} color={colors.secondaryText} style={styles.metadata} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginTop: 4 },
  metadata: { marginLeft: 'auto' },
});
