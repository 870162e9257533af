import type { HoldState, TimelineMessage } from '@all-one/client';
import { useRef, type ReactElement } from 'react';
import { ignoreEvent } from '../../../ui/story';
import { OPEN_DIALOG } from '../../contacts/contact.fixtures';
import {
  createExampleContext,
  createExampleTimeline,
} from '../../messages/ExampleConversation.fixtures';
import { MessageContext } from '../../messages/message-context';
import { IDLE_TALK_CONTROL } from '../../push-to-talk/hold/talk-control.fixtures';
import { TalkButton } from '../../push-to-talk/hold/TalkButton';
import { TalkOverlaysView } from '../../push-to-talk/hold/TalkOverlaysView';
import { ASSISTANT_CONVERSATION, IDLE_CONNECTOR } from '../assistant.fixtures';
import { AssistantComposerView } from './AssistantComposerView';
import { AssistantThreadView, type AssistantThreadViewProps } from './AssistantThreadView';

const MESSAGE_CONTEXT = { ...createExampleContext({}), canSend: false };

interface ExampleThreadProps extends Partial<AssistantThreadViewProps> {
  messages: TimelineMessage[];
  text?: string;
  hold?: HoldState;
  isLoading?: boolean;
  isPermissionDialogOpen?: boolean;
}

/** The views of the assistant's conversation, composed without a session. */
export function ExampleThread({
  messages,
  text = '',
  hold,
  isLoading = false,
  isPermissionDialogOpen = false,
  ...viewProps
}: ExampleThreadProps): ReactElement {
  const listRef = useRef(null);
  const composer = (
    <>
      <AssistantComposerView
        text={text}
        talkButton={<TalkButton {...IDLE_TALK_CONTROL} />}
        onChangeText={ignoreEvent}
        onSubmit={ignoreEvent}
      />
      <TalkOverlaysView
        {...IDLE_TALK_CONTROL}
        hold={hold ?? null}
        isPermissionDialogOpen={isPermissionDialogOpen}
      />
    </>
  );
  return (
    <MessageContext value={MESSAGE_CONTEXT}>
      <AssistantThreadView
        timeline={{
          ...createExampleTimeline({ conversation: ASSISTANT_CONVERSATION, messages }),
          isLoading,
          listRef,
        }}
        composer={composer}
        linkState="linked"
        connectionLabel={null}
        connector={IDLE_CONNECTOR}
        menu={{
          clearDialog: { ...OPEN_DIALOG, isOpen: false },
          onOpenSettings: ignoreEvent,
          onClearHistory: ignoreEvent,
        }}
        onAsk={ignoreEvent}
        onBack={ignoreEvent}
        {...viewProps}
      />
    </MessageContext>
  );
}
