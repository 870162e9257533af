import type { Conversation } from '@all-one/protocol';
import { BlurTargetView } from 'expo-blur';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useSession } from '../../session/use-session';
import { AssistantThread } from '../assistant/thread/AssistantThread';
import { JoinCallBar } from '../calls/conversation/JoinCallBar';
import { useCallConversation } from '../calls/use-start-call';
import { useSendRestriction } from '../conversations/use-send-restriction';
import { ListeningArea } from '../push-to-talk/listening/ListeningArea';
import { VoiceContent } from '../voice-messages/VoiceContent';
import { MessageOverlays } from './actions/MessageOverlays';
import { useMessageActions } from './actions/use-message-actions';
import type { ComposerTarget } from './composer/composer-target';
import { ConversationFooter } from './composer/ConversationFooter';
import { ComposerLayout } from './ComposerLayout';
import { ConversationHeader } from './header/ConversationHeader';
import { BubbleImage } from './images/BubbleImage';
import { Thumbnail } from './images/Thumbnail';
import { MessageContext, type MessageContextValue } from './message-context';
import { TimelineView } from './timeline/TimelineView';
import { useTimeline } from './timeline/use-timeline';

interface ConversationContentProps {
  conversation: Conversation;
  anchorMessageId?: string;
}

/** Connects the header, timeline, composer and overlays, each of which holds its own state. */
export function ConversationContent({
  conversation,
  anchorMessageId,
}: ConversationContentProps): ReactElement {
  const { serverClock, userId } = useSession();
  const blurTargetRef = useRef<View>(null);
  const restriction = useSendRestriction(conversation);
  const isAssistant = conversation.type === 'assistant';
  const canSend = restriction === null && !isAssistant;
  const callConversation = useCallConversation();
  const [composerTarget, setComposerTarget] = useState<ComposerTarget | null>(null);
  const { viewProps, scrollToMessage } = useTimeline(conversation, anchorMessageId);
  const { handlers, selection, setSelection } = useMessageActions(
    setComposerTarget,
    scrollToMessage,
  );

  const context = useMemo(
    (): MessageContextValue => ({
      ...handlers,
      currentUserId: userId,
      canSend,
      onCall: callConversation,
      getServerTime: () => serverClock.now(),
      BubbleImage,
      Thumbnail,
      VoiceContent,
    }),
    [handlers, userId, canSend, callConversation, serverClock],
  );

  const footer = (
    <ConversationFooter
      conversation={conversation}
      restriction={restriction}
      target={composerTarget}
      onClearTarget={() => setComposerTarget(null)}
      onSent={viewProps.onScrollToNewest}
    />
  );

  return (
    <MessageContext value={context}>
      <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
        {isAssistant ? (
          <AssistantThread timeline={viewProps} />
        ) : (
          <ComposerLayout footer={footer}>
            <ConversationHeader conversation={conversation} />
            <JoinCallBar conversation={conversation} />
            <ListeningArea conversation={conversation}>
              <TimelineView {...viewProps} />
            </ListeningArea>
          </ComposerLayout>
        )}
      </BlurTargetView>
      {selection && (
        <MessageOverlays
          conversation={conversation}
          items={viewProps.items}
          selection={selection}
          blurTargetRef={blurTargetRef}
          onChange={setSelection}
        />
      )}
    </MessageContext>
  );
}
