import type { ConversationSummary } from '@all-one/client';
import type { Profile } from '@all-one/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { RowContainer } from '../../../ui/RowContainer';
import { getSpeakerLabel } from '../../push-to-talk/speaker-label';
import { ConversationAvatar } from '../ConversationAvatar';
import { PreviewLine } from '../preview/PreviewLine';
import type { PreviewOptions } from '../preview/use-preview-options';
import { listConversationActions, type ConversationActionName } from './conversation-actions';
import { getRowContent, getRowLabel } from './row-content';
import { RowBadges } from './RowBadges';
import { RowTitleLine } from './RowTitleLine';

export const ROW_HEIGHT = 74;
export const ROW_AVATAR_SIZE = 54;

/** Each must keep its identity between renders, or every row renders again. */
export interface ConversationRowHandlers {
  onOpenConversation: (conversationId: string, messageId?: string) => void;
  onOpenActions: (summary: ConversationSummary) => void;
  onAction: (actionName: ConversationActionName, summary: ConversationSummary) => void;
}

interface ConversationRowProps extends ConversationRowHandlers {
  summary: ConversationSummary;
  typingLabel: string | null;
  speaker: Profile | null;
  previewOptions: PreviewOptions;
}

export const ConversationRow = memo(function ConversationRow({
  summary,
  typingLabel,
  speaker,
  previewOptions,
  onOpenConversation,
  onOpenActions,
  onAction,
}: ConversationRowProps): ReactElement {
  const { conversation } = summary;
  const speakerLabel = speaker && getSpeakerLabel(speaker);
  const content = getRowContent(summary, typingLabel, previewOptions, speakerLabel);
  const actions = listConversationActions(summary);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAction(action.name, summary);
  }

  return (
    <RowContainer
      aria-label={getRowLabel(summary, content)}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => onOpenConversation(conversation.id)}
      onLongPress={() => onOpenActions(summary)}
      style={styles.row}
    >
      <ConversationAvatar
        conversation={conversation}
        currentUserId={previewOptions.currentUserId}
        size={ROW_AVATAR_SIZE}
      />
      <View style={styles.lines}>
        <RowTitleLine conversation={conversation} content={content} />
        <View style={styles.previewLine}>
          <PreviewLine preview={content.preview} />
          <RowBadges summary={summary} />
        </View>
      </View>
    </RowContainer>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  lines: { flex: 1, gap: 2 },
  // As high as a badge, so that the text does not move when one appears.
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
});
