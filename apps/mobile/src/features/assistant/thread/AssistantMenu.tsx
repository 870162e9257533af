import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { ConfirmationState } from '../../../ui/ConfirmationDialog';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { ClearHistoryDialog } from './ClearHistoryDialog';

export interface AssistantMenuProps {
  clearDialog: ConfirmationState;
  onOpenSettings: () => void;
  onClearHistory: () => void;
}

export function AssistantMenu({
  clearDialog,
  onOpenSettings,
  onClearHistory,
}: AssistantMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Assistant" onClose={() => setIsOpen(false)}>
        <ListRow
          title="Alexa settings"
          icon={Settings}
          onPress={() => selectAction(onOpenSettings)}
        />
        <ListRow
          title="Clear history"
          icon={Trash2}
          tone="destructive"
          onPress={() => selectAction(onClearHistory)}
        />
      </Sheet>
      <ClearHistoryDialog {...clearDialog} />
    </>
  );
}
