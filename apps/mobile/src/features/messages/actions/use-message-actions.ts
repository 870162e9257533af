import type { LocalMessage } from '@all-one/client';
import { useMemo, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import { usePlaybackErrorToast } from '../../voice-messages/use-playback-error-toast';
import type { ComposerTarget } from '../composer/composer-target';
import type { MessageHandlers } from '../message-context';
import { findReactionEmoji, type MessageAction } from './message-actions';

/** The overlay that is open. `none` keeps the message, for a sheet's closing animation. */
export type MessageSelection =
  | { overlay: 'menu'; messageId: string; bubbleFrame: LayoutRectangle }
  | {
      overlay: 'react' | 'info' | 'delete' | 'openImage' | 'showFullText' | 'none';
      messageId: string;
    };

export interface MessageActions {
  /** Keeps its identity for as long as the hook's arguments do. */
  handlers: MessageHandlers;
  selection: MessageSelection | null;
  setSelection: (selection: MessageSelection) => void;
}

export function useMessageActions(
  setComposerTarget: (target: ComposerTarget) => void,
  scrollToMessage: (messageId: string) => Promise<void>,
): MessageActions {
  const { messages, voicePlayer, userId } = useSession();
  const { clipboard, haptics, links } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const showPlaybackError = usePlaybackErrorToast();
  const [selection, setSelection] = useState<MessageSelection | null>(null);

  const handlers = useMemo((): MessageHandlers => {
    async function runAction(action: MessageAction, message: LocalMessage): Promise<void> {
      const { id: messageId, conversationId, body, replyToId } = message;
      switch (action) {
        case 'reply':
        case 'edit':
          return setComposerTarget({ action, message });
        case 'forward':
          return navigation.navigate('ForwardMessage', { conversationId, messageId });
        case 'copy':
          await clipboard.copyText(body ?? '');
          return showToast('Message copied');
        case 'retry':
          return messages.retryMessage(message);
        case 'cancelUpload':
          return messages.deleteMessage(message);
        case 'togglePlayback':
          return voicePlayer.toggleMessage(message).catch(showPlaybackError);
        case 'cyclePlaybackRate':
          return voicePlayer.cycleRate();
        case 'showOriginal':
          return scrollToMessage(replyToId ?? messageId);
        default:
          return setSelection({ overlay: action, messageId });
      }
    }

    return {
      onAction: (action, message) => void runAction(action, message).catch(showErrorToast),
      onOpenMenu(message, bubbleFrame) {
        haptics.playEffect('impact');
        setSelection({ overlay: 'menu', messageId: message.id, bubbleFrame });
      },
      onToggleReaction(message, emoji) {
        haptics.playEffect('selection');
        const isSelected = findReactionEmoji(message, userId) === emoji;
        messages.setReaction(message, isSelected ? null : emoji).catch(showErrorToast);
      },
      onOpenLink(url) {
        links.openUrl(url).catch(() => showToast('No app can open this link.', 'error'));
      },
    };
  }, [
    messages,
    voicePlayer,
    userId,
    clipboard,
    haptics,
    links,
    navigation,
    showToast,
    showErrorToast,
    showPlaybackError,
    setComposerTarget,
    scrollToMessage,
  ]);

  return { handlers, selection, setSelection };
}
