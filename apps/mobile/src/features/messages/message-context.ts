import type { LocalMessage, MessageVoice } from '@all-one/client';
import { createContext, useContext, type ComponentType } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { MessageAction } from './actions/message-actions';

export interface MessageProps {
  message: LocalMessage;
}

export interface ContentProps extends MessageProps {
  /** A pressable part takes the touch from the bubble, so it has to open the menu itself. */
  onLongPress?: () => void;
}

export interface VoiceContentProps extends ContentProps {
  voice: MessageVoice;
  isUnplayed: boolean;
}

export interface MessageHandlers {
  onAction: (action: MessageAction, message: LocalMessage) => void;
  /** `bubbleFrame` is relative to the screen. */
  onOpenMenu: (message: LocalMessage, bubbleFrame: LayoutRectangle) => void;
  onToggleReaction: (message: LocalMessage, emoji: string) => void;
  onOpenLink: (url: string) => void;
}

/**
 * What every bubble needs from its screen, so that a story can render one without a session. A new
 * value renders every row again.
 */
export interface MessageContextValue extends MessageHandlers {
  currentUserId: string;
  /** Allows replies, edits, reactions and calls. False for a blocked or deleted peer, or Alexa. */
  canSend: boolean;
  onCall: (conversationId: string) => void;
  getServerTime: () => number;
  /** Fills its parent with the message's image, and the state of its upload or download. */
  BubbleImage: ComponentType<ContentProps>;
  /** Fills its parent with the message's image alone. */
  Thumbnail: ComponentType<MessageProps>;
  /** The player of a voice message. */
  VoiceContent: ComponentType<VoiceContentProps>;
}

export const MessageContext = createContext<MessageContextValue | null>(null);

export function useMessageContext(): MessageContextValue {
  const value = useContext(MessageContext);
  if (!value) throw new Error('useMessageContext requires a MessageContext provider');
  return value;
}
