import type { Conversation } from '@all-one/protocol';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useBackgroundListening } from '../../push-to-talk/listening/use-background-listening';
import type { ConversationSettingsSectionProps } from './ConversationSettingsSection';

export function useConversationSettings(
  conversation: Conversation,
): ConversationSettingsSectionProps {
  const { conversations } = useSession();
  const showErrorToast = useErrorToast();
  return {
    conversation,
    backgroundListening: useBackgroundListening(conversation.id),
    onChangeTtl: (ttlSeconds) => {
      conversations.setDefaultTtl(conversation.id, ttlSeconds).catch(showErrorToast);
    },
    onChangeMembership: (changes) => {
      conversations.updateMembership(conversation.id, changes).catch(showErrorToast);
    },
  };
}
