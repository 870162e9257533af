import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { ClearHistoryDialog } from '../../assistant/thread/ClearHistoryDialog';
import { getConversationTitle } from '../conversation-title';
import { LeaveGroupDialog } from '../groups/LeaveGroupDialog';
import { listConversationActions } from './conversation-actions';
import { DeleteConversationDialog } from './DeleteConversationDialog';
import type { RowActions } from './use-row-actions';

const REMOVAL_DIALOGS = {
  direct: DeleteConversationDialog,
  group: LeaveGroupDialog,
  assistant: ClearHistoryDialog,
};

export interface RowOverlaysProps extends Omit<RowActions, 'onOpenActions'> {
  currentUserId: string;
}

/** The long-press sheet of a row, and the confirmation of its destructive action. */
export function RowOverlays({
  selectedSummary,
  currentUserId,
  isSheetOpen,
  removalDialog,
  onAction,
  onCloseSheet,
}: RowOverlaysProps): ReactElement | null {
  if (!selectedSummary) return null;
  const { conversation } = selectedSummary;
  const title = getConversationTitle(conversation, currentUserId);
  const RemovalDialog = REMOVAL_DIALOGS[conversation.type];
  return (
    <>
      <Sheet isOpen={isSheetOpen} title={title} onClose={onCloseSheet}>
        {listConversationActions(selectedSummary).map(({ name, label, icon, isDestructive }) => (
          <ListRow
            key={name}
            title={label}
            icon={icon}
            tone={isDestructive ? 'destructive' : 'default'}
            onPress={() => {
              onCloseSheet();
              onAction(name, selectedSummary);
            }}
          />
        ))}
      </Sheet>
      <RemovalDialog {...removalDialog} conversation={conversation} currentUserId={currentUserId} />
    </>
  );
}
