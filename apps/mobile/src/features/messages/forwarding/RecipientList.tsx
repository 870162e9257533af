import { matchesSearchQuery } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { CheckboxMark } from '../../../ui/CheckboxMark';
import { FilteredList } from '../../../ui/FilteredList';
import { NoResults } from '../../../ui/NoResults';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationNameRow } from '../../conversations/ConversationNameRow';

export interface RecipientSource {
  /** Undefined while loading. */
  conversations: Conversation[] | undefined;
  currentUserId: string;
  hasFailed: boolean;
  onRetry: () => void;
}

interface RecipientListProps extends RecipientSource {
  query: string;
  selectedIds: string[];
  onToggle: (conversationId: string) => void;
}

export function RecipientList(props: RecipientListProps): ReactElement {
  const { conversations, currentUserId, query, selectedIds, hasFailed, onRetry, onToggle } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your chats" onRetry={onRetry} />;
  if (!conversations) return <PersonListSkeleton />;

  const matches = conversations.filter((conversation) =>
    matchesSearchQuery(getConversationTitle(conversation, currentUserId), query),
  );
  if (matches.length === 0) return <NoResults description="No chat matches. Try another name." />;

  return (
    <FilteredList
      query={query}
      data={matches}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => (
        <ConversationNameRow
          conversation={item}
          currentUserId={currentUserId}
          role="checkbox"
          aria-checked={selectedIds.includes(item.id)}
          trailing={<CheckboxMark isSelected={selectedIds.includes(item.id)} />}
          onPress={() => onToggle(item.id)}
        />
      )}
    />
  );
}
