import type { ReactElement } from 'react';
import { useSession } from '../../../session/use-session';
import { ConversationListView } from './ConversationListView';
import { RowOverlays } from './RowOverlays';
import { useConversationList } from './use-conversation-list';
import { useRowActions } from './use-row-actions';

export function ConversationListScreen(): ReactElement {
  const { userId } = useSession();
  const rowActions = useRowActions();
  return (
    <>
      <ConversationListView {...useConversationList(rowActions)} />
      <RowOverlays {...rowActions} currentUserId={userId} />
    </>
  );
}
