import type { ReactElement } from 'react';
import { ExampleTabs } from '../../../app/navigation/ExampleTabs.fixtures';
import { LIST_VIEW_PROPS } from './conversation-list.fixtures';
import { ConversationListView, type ConversationListViewProps } from './ConversationListView';

export function ExampleConversationList(props: Partial<ConversationListViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="ConversationList">
      <ConversationListView {...LIST_VIEW_PROPS} {...props} />
    </ExampleTabs>
  );
}
