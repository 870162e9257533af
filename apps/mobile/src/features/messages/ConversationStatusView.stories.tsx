import { ignoreEvent, type Story } from '../../ui/story';
import { ConversationStatusView } from './ConversationStatusView';

const PROPS = {
  isLoading: false,
  hasFailed: false,
  onRetry: ignoreEvent,
  onOpenConversationList: ignoreEvent,
  onBack: ignoreEvent,
};

export const Loading: Story = () => <ConversationStatusView {...PROPS} isLoading />;

export const Failed: Story = () => <ConversationStatusView {...PROPS} hasFailed />;

export const NoLongerMember: Story = () => <ConversationStatusView {...PROPS} />;
