import { matchesSearchQuery } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { CheckboxMark } from '../../../ui/CheckboxMark';
import { FilteredList } from '../../../ui/FilteredList';
import { NoResults } from '../../../ui/NoResults';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
import { formatMemberCount } from '../../conversations/groups/member-count';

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
        <PersonRow
          role="checkbox"
          aria-checked={selectedIds.includes(item.id)}
          avatar={
            <ConversationAvatar
              conversation={item}
              currentUserId={currentUserId}
              size={PERSON_ROW_AVATAR_SIZE}
            />
          }
          title={getConversationTitle(item, currentUserId)}
          subtitle={item.type === 'group' ? formatMemberCount(item.members.length) : null}
          trailing={<CheckboxMark isSelected={selectedIds.includes(item.id)} />}
          onPress={() => onToggle(item.id)}
        />
      )}
    />
  );
}
