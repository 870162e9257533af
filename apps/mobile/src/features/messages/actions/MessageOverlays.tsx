import type { Conversation } from '@all-one/protocol';
import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { ImageViewer } from '../images/ImageViewer';
import type { MessageItem, TimelineItem } from '../timeline/timeline-items';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { EmojiSheet } from './EmojiSheet';
import { FullTextSheet } from './FullTextSheet';
import { MessageInfoSheet } from './MessageInfoSheet';
import { MessageMenu } from './MessageMenu';
import type { MessageSelection } from './use-message-actions';

interface MessageOverlaysProps {
  conversation: Conversation;
  items: TimelineItem[];
  selection: MessageSelection;
  blurTargetRef: RefObject<View | null>;
  onChange: (selection: MessageSelection) => void;
}

/** Reads the selected message from `items`, so every overlay ends when it expires or is deleted. */
export function MessageOverlays({
  conversation,
  items,
  selection,
  blurTargetRef,
  onChange,
}: MessageOverlaysProps): ReactElement | null {
  const { messages } = useSession();
  const showErrorToast = useErrorToast();
  const isAppActive = useIsAppActive();
  const messageItems = items.filter((item): item is MessageItem => item.type === 'message');
  const item = messageItems.find(({ key }) => key === selection.messageId);
  if (!item || item.message.deletedAt !== null) return null;

  const { message } = item;
  if (message.ttlSeconds !== null && !isAppActive) return null;

  const closeOverlay = (): void => onChange({ overlay: 'none', messageId: message.id });

  function deleteMessage(): void {
    closeOverlay();
    messages.deleteMessage(message).catch(showErrorToast);
  }

  return (
    <>
      {selection.overlay === 'menu' && (
        <MessageMenu
          item={item}
          bubbleFrame={selection.bubbleFrame}
          blurTargetRef={blurTargetRef}
          onClose={closeOverlay}
        />
      )}
      {selection.overlay === 'openImage' && (
        <ImageViewer
          items={messageItems.filter((candidate) => candidate.message.image)}
          currentItem={item}
          onPageChange={(messageId) => onChange({ overlay: 'openImage', messageId })}
          onClose={closeOverlay}
        />
      )}
      <EmojiSheet isOpen={selection.overlay === 'react'} message={message} onClose={closeOverlay} />
      <FullTextSheet
        isOpen={selection.overlay === 'showFullText'}
        item={item}
        onClose={closeOverlay}
      />
      <MessageInfoSheet
        isOpen={selection.overlay === 'info'}
        conversation={conversation}
        message={message}
        onClose={closeOverlay}
      />
      <DeleteMessageDialog
        isOpen={selection.overlay === 'delete'}
        message={message}
        onConfirm={deleteMessage}
        onCancel={closeOverlay}
      />
    </>
  );
}
