import type { ReactElement } from 'react';
import { Sheet } from '../../../ui/Sheet';
import { useMessageContext, type MessageProps } from '../message-context';
import { EmojiPicker } from './EmojiPicker';
import { findReactionEmoji } from './message-actions';

interface EmojiSheetProps extends MessageProps {
  isOpen: boolean;
  onClose: () => void;
}

export function EmojiSheet({ message, isOpen, onClose }: EmojiSheetProps): ReactElement {
  const { currentUserId, onToggleReaction } = useMessageContext();

  function selectEmoji(emoji: string): void {
    onClose();
    onToggleReaction(message, emoji);
  }

  return (
    <Sheet isOpen={isOpen} title="React" onClose={onClose}>
      <EmojiPicker
        selectedEmoji={findReactionEmoji(message, currentUserId)}
        onSelect={selectEmoji}
      />
    </Sheet>
  );
}
