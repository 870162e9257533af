import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconNote } from './IconNote';
import { useAnnouncement } from './use-announcement';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <IconNote icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { maxWidth: '100%' },
});
