import type { PlaybackState } from '@all-one/client';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ignoreEvent, STORY_TIME_MS } from '../../ui/story';
import { ALEX } from '../conversations/conversation.fixtures';
import { IDLE_TALK_CONTROL } from '../push-to-talk/hold/talk-control.fixtures';
import { TalkButton } from '../push-to-talk/hold/TalkButton';
import {
  TalkOverlaysView,
  type TalkOverlaysViewProps,
} from '../push-to-talk/hold/TalkOverlaysView';
import { EXAMPLE_PHOTO_URI } from '../users/profile-form.fixtures';
import { VoiceContentView } from '../voice-messages/VoiceContentView';
import { ComposerView, type ComposerViewProps } from './composer/ComposerView';
import { ComposerLayout } from './ComposerLayout';
import {
  ConversationHeaderView,
  type ConversationHeaderViewProps,
} from './header/ConversationHeaderView';
import { DIRECT_MESSAGES } from './history.fixtures';
import { BubbleImageView, type BubbleImageViewProps } from './images/BubbleImageView';
import { MessageImage } from './images/MessageImage';
import { MessageContext, type MessageContextValue, type MessageProps } from './message-context';
import { createTimelineItems, MAYA_CONVERSATION } from './message.fixtures';
import { UNREAD_DIVIDER_KEY, type TimelineSource } from './timeline/timeline-items';
import { TimelineView, type TimelineViewProps } from './timeline/TimelineView';

interface ExampleConversationProps extends Partial<TimelineSource> {
  header?: Partial<ConversationHeaderViewProps>;
  timeline?: Partial<TimelineViewProps>;
  composer?: Partial<ComposerViewProps> | null;
  image?: Partial<BubbleImageViewProps>;
  playback?: PlaybackState;
  talk?: Partial<TalkOverlaysViewProps>;
  speakerBanner?: ReactNode;
  /** A bar below the header. */
  banner?: ReactNode;
  /** A bar above the composer. */
  notice?: ReactNode;
  /** An overlay. */
  children?: ReactNode;
}

export function ExampleImage({ message }: MessageProps): ReactElement {
  return <MessageImage message={message} uri={EXAMPLE_PHOTO_URI} />;
}

export function createExampleContext({
  image,
  playback,
}: ExampleConversationProps): MessageContextValue {
  return {
    currentUserId: ALEX.id,
    canSend: true,
    onCall: ignoreEvent,
    getServerTime: () => STORY_TIME_MS,
    BubbleImage: (props) => (
      <BubbleImageView
        {...props}
        uri={EXAMPLE_PHOTO_URI}
        uploadProgress={0.6}
        hasDownloadFailed={false}
        onRetryDownload={ignoreEvent}
        {...image}
      />
    ),
    Thumbnail: ExampleImage,
    VoiceContent: (props) => (
      <VoiceContentView
        {...props}
        playback={playback?.message.id === props.message.id ? playback : null}
        onToggle={ignoreEvent}
        onSeek={ignoreEvent}
        onCycleRate={ignoreEvent}
      />
    ),
    onAction: ignoreEvent,
    onOpenMenu: ignoreEvent,
    onToggleReaction: ignoreEvent,
    onOpenLink: ignoreEvent,
  };
}

export function createExampleTimeline(
  source: Partial<TimelineSource> & Pick<TimelineSource, 'conversation'>,
): Omit<TimelineViewProps, 'listRef'> {
  return {
    conversation: source.conversation,
    currentUserId: ALEX.id,
    items: createTimelineItems(source),
    initialPosition: { version: 0, itemKey: UNREAD_DIVIDER_KEY },
    highlightedId: null,
    isLoading: false,
    hasOlder: source.hasOlder ?? false,
    hasNewer: false,
    unreadCount: 0,
    historyFailureCode: null,
    onLoadOlder: ignoreEvent,
    onLoadNewer: ignoreEvent,
    onScrollToNewest: ignoreEvent,
    onViewportChange: ignoreEvent,
  };
}

/** The views of the conversation screen, composed without a session. */
export function ExampleConversation(props: ExampleConversationProps): ReactElement {
  const { conversation = MAYA_CONVERSATION, messages = DIRECT_MESSAGES, composer } = props;
  const listRef = useRef(null);
  const talkControl = { ...IDLE_TALK_CONTROL, ...props.talk };
  const footer = (
    <>
      {props.notice}
      {composer !== null && (
        <ComposerView
          conversation={conversation}
          target={null}
          text=""
          talkButton={<TalkButton {...talkControl} />}
          onChangeText={ignoreEvent}
          onSubmit={ignoreEvent}
          onClearTarget={ignoreEvent}
          onAttach={ignoreEvent}
          {...composer}
        />
      )}
      <TalkOverlaysView hold={null} {...talkControl} />
    </>
  );
  return (
    <MessageContext value={createExampleContext(props)}>
      <ComposerLayout footer={footer}>
        <ConversationHeaderView
          conversation={conversation}
          currentUserId={ALEX.id}
          connectionLabel={null}
          typingLabel={null}
          onlineCount={0}
          canSend={composer !== null}
          onOpenInfo={ignoreEvent}
          onChangeTtl={ignoreEvent}
          onCall={ignoreEvent}
          onBack={ignoreEvent}
          {...props.header}
        />
        {props.banner}
        <View style={{ flex: 1 }}>
          <TimelineView
            {...createExampleTimeline({ ...props, conversation, messages })}
            listRef={listRef}
            {...props.timeline}
          />
          {props.speakerBanner}
        </View>
      </ComposerLayout>
      {props.children}
    </MessageContext>
  );
}
