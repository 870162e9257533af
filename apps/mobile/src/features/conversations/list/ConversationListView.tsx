import type { ConversationSummary } from '@all-one/client';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { ConnectionStatus } from '../../../ui/ConnectionStatus';
import { IconButton } from '../../../ui/IconButton';
import { LargeTitleHeader } from '../../../ui/LargeTitleHeader';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { SearchResultList } from '../search/SearchResultList';
import type { Search } from '../search/use-search';
import { ConversationList, type ConversationListProps } from './ConversationList';
import { ROW_AVATAR_SIZE, ROW_HEIGHT } from './ConversationRow';
import { NoConversations, type NoConversationsProps } from './NoConversations';

export interface ConversationListViewProps
  extends Omit<ConversationListProps, 'summaries'>, NoConversationsProps {
  /** Undefined while loading. */
  summaries: ConversationSummary[] | undefined;
  hasFailed: boolean;
  connectionLabel: string | null;
  search: Search;
  onRetry: () => void;
}

export function ConversationListView(props: ConversationListViewProps): ReactElement {
  const { summaries, connectionLabel, search, onNewConversation } = props;
  return (
    <Screen>
      <LargeTitleHeader
        title="Chats"
        actions={
          <>
            {connectionLabel !== null && <ConnectionStatus label={connectionLabel} />}
            <IconButton icon={Plus} label="New chat" variant="filled" onPress={onNewConversation} />
          </>
        }
      />
      {(summaries?.length !== 0 || search.isOpen) && (
        <SearchBar
          query={search.query}
          onChangeQuery={search.onChangeQuery}
          onFocus={search.onOpen}
          onCancel={search.isOpen ? search.onClose : undefined}
        />
      )}
      <Content {...props} />
    </Screen>
  );
}

function Content(props: ConversationListViewProps): ReactElement {
  const { summaries, hasFailed, search, previewOptions, rowHandlers, onRetry } = props;
  if (search.hasFailed) return <CacheErrorState title="Couldn't search" onRetry={search.onRetry} />;
  if (search.results) {
    return (
      <SearchResultList
        results={search.results}
        previewOptions={previewOptions}
        pendingUserId={search.pendingUserId}
        onOpenConversation={rowHandlers.onOpenConversation}
        onOpenContact={search.onOpenContact}
      />
    );
  }
  if (hasFailed) return <CacheErrorState title="Couldn't load your chats" onRetry={onRetry} />;
  if (!summaries) return <PersonListSkeleton avatarSize={ROW_AVATAR_SIZE} rowHeight={ROW_HEIGHT} />;
  if (summaries.length === 0) return <NoConversations {...props} />;
  return <ConversationList {...props} summaries={summaries} />;
}
