import type { MessageStatus } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, type ColorName } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { STATUS_ICONS } from '../../messages/bubble/metadata-text';
import type { RowContent } from './row-content';

const STATUS_COLORS: Record<MessageStatus, ColorName> = {
  sending: 'secondaryText',
  sent: 'secondaryText',
  read: 'accent',
  failed: 'danger',
};

interface RowTitleLineProps {
  conversation: Conversation;
  content: RowContent;
}

export function RowTitleLine({ conversation, content }: RowTitleLineProps): ReactElement {
  const { title, time, status } = content;
  const titleLineCount = useHasLargeText() ? 2 : 1;
  return (
    <View style={styles.line}>
      <Text
        variant="headline"
        numberOfLines={titleLineCount}
        directionFrom={title}
        style={styles.title}
      >
        {title}
      </Text>
      {conversation.defaultTtlSeconds !== null && (
        <Icon icon={Timer} color="secondaryText" size={14} />
      )}
      {conversation.isMuted && <Icon icon={BellOff} color="secondaryText" size={14} />}
      <View style={styles.spacer} />
      {status && <Icon icon={STATUS_ICONS[status]} color={STATUS_COLORS[status]} size={16} />}
      <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1, minWidth: 0 },
  spacer: { flexGrow: 1 },
});
