import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { MessageProps } from '../message-context';
import { DELETED_MESSAGE_TEXT } from '../message-preview';
import { BUBBLE_PADDING } from './bubble-style';
import { MessageMetadata } from './MessageMetadata';

export function DeletedContent({ message }: MessageProps): ReactElement {
  return (
    <View style={styles.content}>
      <Icon icon={Ban} color="secondaryText" size={15} />
      <Text variant="subhead" color="secondaryText" style={styles.text}>
        {DELETED_MESSAGE_TEXT}
      </Text>
      <MessageMetadata message={message} color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...BUBBLE_PADDING, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1, marginRight: 2 },
});
