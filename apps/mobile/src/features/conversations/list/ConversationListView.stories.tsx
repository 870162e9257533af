import type { Story } from '../../../ui/story';
import { createDirectConversation, JONAS, OMAR, TRAIL_CREW } from '../conversation.fixtures';
import { PREVIEW_OPTIONS } from '../preview/preview.fixtures';
import { EDGE_CASE_SUMMARIES } from './conversation-list.fixtures';
import { ExampleConversationList } from './ExampleConversationList.fixtures';

export const Typical: Story = () => (
  <ExampleConversationList
    typists={[{ conversationId: createDirectConversation(JONAS).id, userId: JONAS.id }]}
    speakers={[{ conversationId: TRAIL_CREW.id, userId: OMAR.id }]}
  />
);

export const EdgeCases: Story = () => <ExampleConversationList summaries={EDGE_CASE_SUMMARIES} />;

export const Offline: Story = () => (
  <ExampleConversationList connectionLabel="Waiting for network…" />
);

export const InBackground: Story = () => (
  <ExampleConversationList previewOptions={{ ...PREVIEW_OPTIONS, isExpiringContentHidden: true }} />
);

export const FirstSync: Story = () => (
  <ExampleConversationList summaries={undefined} connectionLabel="Updating…" />
);

export const Empty: Story = () => <ExampleConversationList summaries={[]} />;

export const Failed: Story = () => <ExampleConversationList summaries={undefined} hasFailed />;
