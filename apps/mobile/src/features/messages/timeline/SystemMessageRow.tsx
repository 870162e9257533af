import type { SystemEvent } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import ImageIcon from 'lucide-react-native/icons/image';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';

/** A call has its own row. */
type EventType = Exclude<SystemEvent['type'], 'call_ended'>;

const EVENT_ICONS: Record<EventType, LucideIcon> = {
  assistant_failed: CircleAlert,
  group_created: Users,
  title_changed: Pencil,
  photo_changed: ImageIcon,
  members_added: UserPlus,
  member_removed: UserMinus,
  member_left: LogOut,
  owner_changed: Crown,
  ttl_changed: Timer,
};

interface SystemMessageRowProps {
  eventType: EventType;
  text: string;
}

export function SystemMessageRow({ eventType, text }: SystemMessageRowProps): ReactElement {
  return (
    <Text variant="footnote" color="secondaryText" align="center" style={styles.row}>
      {/* Inline, so that it stays beside the first word when the text wraps. */}
      <View style={styles.icon}>
        <Icon icon={EVENT_ICONS[eventType]} color="secondaryText" size={14} />
      </View>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingTop: 2, paddingBottom: 12, writingDirection: 'ltr' },
  icon: { width: 20, height: 14, transform: [{ translateY: 2 }] },
});
