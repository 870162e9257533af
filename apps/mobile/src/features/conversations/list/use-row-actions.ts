import type { ConversationSummary } from '@all-one/client';
import { useCallback, useState } from 'react';
import { useServices } from '../../../platform/services';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { ConfirmationState } from '../../../ui/ConfirmationDialog';
import type { ConversationActionName } from './conversation-actions';
import type { ConversationRowHandlers } from './ConversationRow';

export interface RowActions extends Pick<ConversationRowHandlers, 'onOpenActions' | 'onAction'> {
  /** The row of the sheet or dialog. It stays set during their closing animation. */
  selectedSummary: ConversationSummary | null;
  isSheetOpen: boolean;
  /** Confirms leaving a group, or deleting a direct conversation. */
  removalDialog: ConfirmationState;
  onCloseSheet: () => void;
}

export function useRowActions(): RowActions {
  const { haptics } = useServices();
  const { conversations, readState } = useSession();
  const showErrorToast = useErrorToast();
  const [selectedSummary, setSelectedSummary] = useState<ConversationSummary | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { dialog: removalDialog, openDialog } = useConfirmedAction(async () => {
    if (!selectedSummary) return;
    const { id, type } = selectedSummary.conversation;
    await (type === 'group' ? conversations.leaveGroup(id) : conversations.clearHistory(id));
  });

  const onOpenActions = useCallback(
    (summary: ConversationSummary) => {
      haptics.playEffect('impact');
      setSelectedSummary(summary);
      setIsSheetOpen(true);
    },
    [haptics],
  );

  const onAction = useCallback(
    (actionName: ConversationActionName, summary: ConversationSummary) => {
      const { id, isPinned, isMuted } = summary.conversation;
      switch (actionName) {
        case 'togglePin':
          conversations.updateMembership(id, { isPinned: !isPinned }).catch(showErrorToast);
          break;
        case 'toggleMute':
          conversations.updateMembership(id, { isMuted: !isMuted }).catch(showErrorToast);
          break;
        case 'markRead':
          readState.markRead(id, summary.lastSequence).catch(showErrorToast);
          break;
        case 'remove':
          setSelectedSummary(summary);
          openDialog();
          break;
      }
    },
    [conversations, readState, showErrorToast, openDialog],
  );

  const onCloseSheet = (): void => setIsSheetOpen(false);
  return { selectedSummary, isSheetOpen, removalDialog, onOpenActions, onAction, onCloseSheet };
}
