import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import { useHeaderBottom } from '../../../ui/use-header-bottom';
import { useConversation } from '../../conversations/use-conversation';
import { useOpenConversation } from '../../conversations/use-open-conversation';
import { SpeakerBanner } from './SpeakerBanner';

/** Shows the audible speaker of a conversation that is not on screen, and links to it. */
export function AppSpeakerBanner(): ReactElement | null {
  const conversationId = useSessionValue('liveAudioChanged', ({ pushToTalk: { liveAudio } }) => {
    const selectedId = liveAudio.getSelectedConversationId();
    return selectedId === liveAudio.getOpenConversationId() ? null : selectedId;
  });
  return conversationId === null ? null : <LinkedBanner conversationId={conversationId} />;
}

function LinkedBanner({ conversationId }: { conversationId: string }): ReactElement | null {
  const { data: conversation } = useConversation(conversationId);
  const openConversation = useOpenConversation();
  const headerBottom = useHeaderBottom();
  if (!conversation) return null;
  return (
    <SpeakerBanner
      conversation={conversation}
      link={{
        label: conversation.title ?? 'Open chat',
        onPress: () => openConversation(conversationId),
      }}
      style={{ top: headerBottom + 3 }}
    />
  );
}
