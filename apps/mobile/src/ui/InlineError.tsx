import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconNote } from './IconNote';
import { useAnnouncement } from './use-announcement';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <IconNote icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}
