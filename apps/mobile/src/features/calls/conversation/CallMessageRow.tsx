import type { LocalMessage } from '@all-one/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII, SIZES } from '../../../ui/theme';
import { formatTime } from '../../../ui/time-format';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { useMessageContext } from '../../messages/message-context';
import { appendDetail, getEventOutcome, type CallEndedEvent } from '../call-outcome';
import { OutcomeIcon } from '../OutcomeIcon';

interface CallMessageRowProps {
  message: LocalMessage;
  event: CallEndedEvent;
  isGroup: boolean;
}

export function CallMessageRow({ message, event, isGroup }: CallMessageRowProps): ReactElement {
  const styles = useStyles();
  const { canSend, onCall } = useMessageContext();
  const outcome = getEventOutcome(event, { isOutgoing: message.isOwn, isGroup });
  const time = formatTime(message.createdAt);
  const hasLargeText = useHasLargeText();
  const callButton = canSend && (
    <Button
      label={message.isOwn ? 'Call again' : 'Call back'}
      variant="plain"
      isCompact
      onPress={() => onCall(message.conversationId)}
    />
  );
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <View style={styles.summary}>
          <View style={[styles.icon, outcome.direction === 'missed' && styles.missedIcon]}>
            <OutcomeIcon outcome={outcome} size={17} />
          </View>
          <View accessible style={styles.text}>
            <Text variant="subhead" weight="semibold">
              {outcome.label} call
            </Text>
            <Text variant="footnote" color="secondaryText">
              {appendDetail(time, outcome)}
            </Text>
          </View>
          {!hasLargeText && callButton}
        </View>
        {hasLargeText && callButton}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center', paddingHorizontal: SIZES.screenMargin, paddingBottom: 10 },
  card: {
    width: '100%',
    maxWidth: 320,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  icon: { margin: 10, padding: 9, borderRadius: 18, backgroundColor: colors.inputBackground },
  missedIcon: { backgroundColor: colors.dangerTint },
  text: { flex: 1, paddingVertical: 6 },
}));
