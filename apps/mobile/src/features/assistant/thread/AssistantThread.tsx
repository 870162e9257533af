import type { ReactElement } from 'react';
import type { TimelineViewProps } from '../../messages/timeline/TimelineView';
import { AssistantComposer } from './AssistantComposer';
import { AssistantThreadView } from './AssistantThreadView';
import { useAssistantThread } from './use-assistant-thread';
import { useThreadAudio } from './use-thread-audio';

/** The conversation screen's content for a conversation of type `assistant`. */
export function AssistantThread({ timeline }: { timeline: TimelineViewProps }): ReactElement {
  const { conversation, onScrollToNewest } = timeline;
  useThreadAudio(conversation.id);
  return (
    <AssistantThreadView
      {...useAssistantThread(conversation.id)}
      timeline={timeline}
      composer={<AssistantComposer conversation={conversation} onSent={onScrollToNewest} />}
    />
  );
}
