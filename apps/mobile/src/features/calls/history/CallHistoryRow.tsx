import type { CallHistoryEntry } from '@all-one/client';
import type { Profile } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { formatActivityTime } from '../../../ui/time-format';
import { ActivityRow } from '../../conversations/ActivityRow';
import { getConversationTitle } from '../../conversations/conversation-title';
import { findSendRestriction } from '../../conversations/use-send-restriction';
import { appendDetail, formatOutcome, getEntryOutcome } from '../call-outcome';
import { OutcomeIcon } from '../OutcomeIcon';

const BUTTON_MARGIN = SIZES.screenMargin - 2;

export interface CallHistoryRowProps {
  entry: CallHistoryEntry;
  currentUserId: string;
  startOfTodayMs: number;
  blockedUsers: Profile[];
  onOpenConversation: (conversationId: string) => void;
  onCall: (conversationId: string) => void;
}

export function CallHistoryRow({
  entry,
  currentUserId,
  ...props
}: CallHistoryRowProps): ReactElement {
  const { call, conversation } = entry;
  const title = getConversationTitle(conversation, currentUserId);
  const outcome = getEntryOutcome(entry);
  return (
    <View style={styles.container}>
      <ActivityRow
        conversation={conversation}
        currentUserId={currentUserId}
        titleColor={outcome.direction === 'missed' ? 'danger' : 'text'}
        time={formatActivityTime(call.createdAt, props.startOfTodayMs)}
        description={formatOutcome(outcome)}
        onPress={() => props.onOpenConversation(conversation.id)}
        style={styles.row}
      >
        <OutcomeIcon outcome={outcome} size={14} />
        <Text variant="subhead" color="secondaryText" numberOfLines={1} style={styles.outcome}>
          {appendDetail(outcome.label, outcome)}
        </Text>
      </ActivityRow>
      {!findSendRestriction(conversation, currentUserId, props.blockedUsers) && (
        <IconButton
          icon={Phone}
          label={`Call ${title}`}
          color="accent"
          onPress={() => props.onCall(conversation.id)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingEnd: BUTTON_MARGIN + SIZES.touchTarget + 4 },
  outcome: { flex: 1 },
  button: { position: 'absolute', end: BUTTON_MARGIN },
});
