import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import type { MessageProps } from '../message-context';
import { MessageMetadata } from './MessageMetadata';

export function EmojiContent({ message }: MessageProps): ReactElement {
  return (
    <View style={styles.content}>
      <Text allowFontScaling={false} align={message.isOwn ? 'right' : 'left'} style={styles.emoji}>
        {message.body}
      </Text>
      <MessageMetadata message={message} color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 6, paddingBottom: 6 },
  emoji: { fontSize: 46, lineHeight: 58 },
});
