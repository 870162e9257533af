import type { ReactElement } from 'react';
import type { Story } from '../../../ui/story';
import { createDirectConversation, JONAS } from '../conversation.fixtures';
import { PREVIEW_OPTIONS } from '../preview/preview.fixtures';
import { EDGE_CASE_SUMMARIES, LIST_VIEW_PROPS } from './conversation-list.fixtures';
import { ConversationListView, type ConversationListViewProps } from './ConversationListView';

function Example(props: Partial<ConversationListViewProps>): ReactElement {
  return <ConversationListView {...LIST_VIEW_PROPS} {...props} />;
}

export const Typical: Story = () => (
  <Example typists={[{ conversationId: createDirectConversation(JONAS).id, userId: JONAS.id }]} />
);

export const EdgeCases: Story = () => <Example summaries={EDGE_CASE_SUMMARIES} />;

export const Offline: Story = () => <Example connectionLabel="Waiting for network…" />;

export const InBackground: Story = () => (
  <Example previewOptions={{ ...PREVIEW_OPTIONS, isExpiringContentHidden: true }} />
);

export const FirstSync: Story = () => <Example summaries={undefined} connectionLabel="Updating…" />;

export const Empty: Story = () => <Example summaries={[]} />;

export const Failed: Story = () => <Example summaries={undefined} hasFailed />;
