import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  createDirectConversation,
  FAMILY,
  JONAS,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';
import { ForwardMessageView, type ForwardMessageViewProps } from './ForwardMessageView';

const PROPS: ForwardMessageViewProps = {
  conversations: [MAYA_CONVERSATION, TRAIL_CREW, createDirectConversation(JONAS), FAMILY],
  currentUserId: ALEX.id,
  hasFailed: false,
  isForwarding: false,
  onRetry: ignoreEvent,
  onForward: ignoreEvent,
  onBack: ignoreEvent,
};

export const Loaded: Story = () => <ForwardMessageView {...PROPS} />;

export const Loading: Story = () => <ForwardMessageView {...PROPS} conversations={undefined} />;

export const NoResults: Story = () => <ForwardMessageView {...PROPS} conversations={[]} />;

export const Failed: Story = () => <ForwardMessageView {...PROPS} hasFailed />;
