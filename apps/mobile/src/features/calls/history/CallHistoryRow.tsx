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
import { appendDetail, formatOutcome, getEntryOutcome, type CallOutcome } from '../call-outcome';
import { OutcomeIcon } from '../OutcomeIcon';
import { SipCallRow } from './SipCallRow';

const BUTTON_MARGIN = SIZES.screenMargin - 2;

export interface CallHistoryRowProps {
  entry: CallHistoryEntry;
  currentUserId: string;
  startOfTodayMs: number;
  blockedUsers: Profile[];
  onOpenConversation: (conversationId: string) => void;
  onOpenOwner: (ownerId: string) => void;
  onCall: (conversationId: string) => void;
}

export function CallHistoryRow({
  entry,
  currentUserId,
  ...props
}: CallHistoryRowProps): ReactElement | null {
  const { call, conversation } = entry;
  const outcome = getEntryOutcome(entry);
  const rowProps = {
    titleColor: outcome.direction === 'missed' ? 'danger' : 'text',
    time: formatActivityTime(call.createdAt, props.startOfTodayMs),
    description: formatOutcome(outcome),
    style: styles.row,
    children: <OutcomeLine outcome={outcome} />,
    currentUserId,
  } as const;

  if (call.sipCaller) {
    return <SipCallRow {...rowProps} sipCaller={call.sipCaller} onOpenOwner={props.onOpenOwner} />;
  }
  if (!conversation) return null;
  return (
    <View style={styles.container}>
      <ActivityRow
        {...rowProps}
        conversation={conversation}
        onPress={() => props.onOpenConversation(conversation.id)}
      />
      {!findSendRestriction(conversation, currentUserId, props.blockedUsers) && (
        <IconButton
          icon={Phone}
          label={`Call ${getConversationTitle(conversation, currentUserId)}`}
          color="accent"
          onPress={() => props.onCall(conversation.id)}
          style={styles.button}
        />
      )}
    </View>
  );
}

function OutcomeLine({ outcome }: { outcome: CallOutcome }): ReactElement {
  return (
    <>
      <OutcomeIcon outcome={outcome} size={14} />
      <Text variant="subhead" color="secondaryText" numberOfLines={2} style={styles.outcome}>
        {appendDetail(outcome.label, outcome)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingEnd: BUTTON_MARGIN + SIZES.touchTarget + 4 },
  outcome: { flex: 1 },
  button: { position: 'absolute', end: BUTTON_MARGIN },
});
