import type { Conversation } from '@all-one/protocol';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { getFailureMessage } from '../../../session/error-messages';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import { useContactList } from '../../contacts/use-contact-list';
import { getConversationTitle } from '../../conversations/conversation-title';
import { useConversation } from '../../conversations/use-conversation';
import { useConversationSummaries } from '../../conversations/use-conversation-summaries';
import { findSendRestriction } from '../../conversations/use-send-restriction';
import { Thumbnail } from '../images/Thumbnail';
import { createQuote } from '../quote';
import { useLiveMessage } from '../use-live-message';
import type { ForwardMessageViewProps } from './ForwardMessageView';

export function useForwardMessage(
  conversationId: string,
  messageId: string,
): ForwardMessageViewProps {
  const { messages, userId } = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const summaries = useConversationSummaries();
  const blockedUsers = useContactList().data?.blockedUsers ?? [];
  const { data: sourceConversation } = useConversation(conversationId);
  const message = useLiveMessage(conversationId, messageId);
  const isMessageUnavailable = message === null || Boolean(message?.deletedAt);

  useEffect(() => {
    if (!isMessageUnavailable) return;
    showToast(getFailureMessage('message_deleted'), 'error');
    navigation.goBack();
  }, [isMessageUnavailable, showToast, navigation]);

  const forwardAction = useAsyncAction(async (recipients: Conversation[]) => {
    if (!message) return;
    for (const recipient of recipients) await messages.forwardMessage(message, recipient.id);
    const titles = recipients.map((recipient) => getConversationTitle(recipient, userId));
    showToast(
      `Forwarded to ${titles.length > 2 ? `${titles.length} chats` : titles.join(' and ')}`,
    );
    navigation.goBack();
  }, useErrorToast());

  return {
    quote: message && sourceConversation ? createQuote(message, sourceConversation, userId) : null,
    Thumbnail,
    conversations: summaries.data
      ?.map((summary) => summary.conversation)
      .filter((conversation) => conversation.type !== 'assistant')
      .filter((conversation) => findSendRestriction(conversation, userId, blockedUsers) === null),
    currentUserId: userId,
    hasFailed: summaries.hasFailed,
    isForwarding: forwardAction.isPending,
    onRetry: summaries.retryQuery,
    onForward: forwardAction.runAction,
    onBack: () => navigation.goBack(),
  };
}
