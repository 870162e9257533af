import type { CallHistoryEntry } from '@all-one/client';
import type { Profile } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { PERSON_ROW_AVATAR_SIZE } from '../../../ui/PersonRow';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { formatActivityTime } from '../../../ui/time-format';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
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
  const time = formatActivityTime(call.createdAt, props.startOfTodayMs);
  return (
    <View style={styles.container}>
      <RowContainer
        aria-label={`${title}, ${formatOutcome(outcome)}, ${time}`}
        onPress={() => props.onOpenConversation(conversation.id)}
        style={styles.row}
      >
        <ConversationAvatar
          conversation={conversation}
          currentUserId={currentUserId}
          size={PERSON_ROW_AVATAR_SIZE}
        />
        <View style={styles.flexible}>
          <View style={styles.line}>
            <Text
              variant="headline"
              color={outcome.direction === 'missed' ? 'danger' : 'text'}
              align="left"
              numberOfLines={1}
              directionFrom={title}
              style={styles.flexible}
            >
              {title}
            </Text>
            <Text variant="footnote" color="secondaryText">
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <OutcomeIcon outcome={outcome} size={14} />
            <Text variant="subhead" color="secondaryText" numberOfLines={1} style={styles.flexible}>
              {appendDetail(outcome.label, outcome)}
            </Text>
          </View>
        </View>
      </RowContainer>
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
  flexible: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { position: 'absolute', end: BUTTON_MARGIN },
});
