import type { Conversation } from '@all-one/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles } from '../../../ui/theme';
import { STANDALONE_QUOTE_COLORS } from '../bubble/bubble-style';
import { QuoteBox } from '../bubble/QuoteBox';
import { useMessageContext } from '../message-context';
import { createQuote } from '../quote';
import type { ComposerTarget } from './composer-target';

interface TargetBarProps {
  conversation: Conversation;
  target: ComposerTarget;
  onCancel: () => void;
}

export function TargetBar({ conversation, target, onCancel }: TargetBarProps): ReactElement {
  const styles = useStyles();
  const { currentUserId, Thumbnail } = useMessageContext();
  const quote = createQuote(target.message, conversation, currentUserId);
  const isEdit = target.action === 'edit';
  const replyTitle = `Reply to ${target.message.isOwn ? 'yourself' : quote.title}`;
  return (
    <View style={styles.bar}>
      <View style={styles.icon}>
        <Icon icon={isEdit ? Pencil : Reply} color="accent" size={20} />
      </View>
      <View accessible style={styles.quote}>
        <QuoteBox
          quote={{ ...quote, title: isEdit ? 'Edit message' : replyTitle }}
          colors={STANDALONE_QUOTE_COLORS}
          Thumbnail={Thumbnail}
        />
      </View>
      <IconButton
        icon={X}
        label={isEdit ? 'Cancel editing' : 'Cancel reply'}
        color="secondaryText"
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingRight: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  icon: { alignItems: 'center', width: 52 },
  quote: { flex: 1, marginRight: 8 },
}));
