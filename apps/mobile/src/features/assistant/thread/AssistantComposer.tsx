import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useSession } from '../../../session/use-session';
import { useDraftInput } from '../../messages/composer/use-draft-input';
import { TalkButton } from '../../push-to-talk/hold/TalkButton';
import { TalkOverlays } from '../../push-to-talk/hold/TalkOverlays';
import { useTalkControl } from '../../push-to-talk/hold/use-talk-control';
import { AssistantComposerView } from './AssistantComposerView';

interface AssistantComposerProps {
  conversation: Conversation;
  onSent: () => void;
}

export function AssistantComposer({ conversation, onSent }: AssistantComposerProps): ReactElement {
  const conversationId = conversation.id;
  const { messages } = useSession();
  const talkControl = useTalkControl(conversation, onSent);
  const input = useDraftInput(conversationId, async (content) => {
    await messages.sendMessage({ ...content, conversationId });
    onSent();
  });
  return (
    <>
      <AssistantComposerView {...input} talkButton={<TalkButton {...talkControl} />} />
      <TalkOverlays {...talkControl} />
    </>
  );
}
