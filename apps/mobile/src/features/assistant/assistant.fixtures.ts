import { ASSISTANT_PROFILE, type AssistantStatus } from '@all-one/protocol';
import { ignoreEvent } from '../../ui/story';
import { createDirectConversation, getPastTimestamp } from '../conversations/conversation.fixtures';
import type { AmazonConnector } from './sign-in/use-amazon-connector';

export const ASSISTANT_CONVERSATION = createDirectConversation(ASSISTANT_PROFILE, {
  type: 'assistant',
  isPinned: true,
});

export const UNLINKED_STATUS: AssistantStatus = {
  isConfigured: true,
  link: null,
  authorization: null,
};

export const IDLE_CONNECTOR: AmazonConnector = {
  isConnecting: false,
  failure: null,
  onConnect: ignoreEvent,
};

export function createLinkStatus(state: 'linked' | 'expired'): AssistantStatus {
  const link = {
    state,
    conversationId: ASSISTANT_CONVERSATION.id,
    linkedAt: getPastTimestamp(100),
  };
  return { ...UNLINKED_STATUS, link };
}
