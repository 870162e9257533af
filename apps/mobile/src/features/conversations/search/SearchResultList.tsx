import type { ReactElement } from 'react';
import { FilteredList } from '../../../ui/FilteredList';
import { ListHeading } from '../../../ui/ListHeading';
import { NoResults } from '../../../ui/NoResults';
import { Spinner } from '../../../ui/Spinner';
import { ContactRow } from '../../contacts/ContactRow';
import { ConversationNameRow } from '../ConversationNameRow';
import type { PreviewOptions } from '../preview/use-preview-options';
import { MessageResultRow } from './MessageResultRow';
import { listSearchItems, type SearchItem, type SearchResults } from './search-items';

interface SearchResultListProps {
  results: SearchResults;
  previewOptions: PreviewOptions;
  pendingUserId: string | null;
  onOpenConversation: (conversationId: string, messageId?: string) => void;
  onOpenContact: (userId: string) => void;
}

export function SearchResultList(props: SearchResultListProps): ReactElement {
  const items = listSearchItems(props.results);
  if (items.length === 0) {
    return <NoResults description="No chats, contacts or messages match. Try other words." />;
  }
  return (
    <FilteredList
      query={props.results.query}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <SearchItemRow {...props} item={item} />}
    />
  );
}

function SearchItemRow({
  item,
  results,
  previewOptions,
  pendingUserId,
  onOpenConversation,
  onOpenContact,
}: SearchResultListProps & { item: SearchItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return <ListHeading title={item.title} />;
    case 'conversation':
      return (
        <ConversationNameRow
          conversation={item.conversation}
          currentUserId={previewOptions.currentUserId}
          onPress={() => onOpenConversation(item.conversation.id)}
        />
      );
    case 'contact':
      return (
        <ContactRow
          contact={item.contact}
          trailing={item.contact.id === pendingUserId && <Spinner />}
          onPress={() => onOpenContact(item.contact.id)}
        />
      );
    case 'message':
      return (
        <MessageResultRow
          result={item.result}
          query={results.query}
          previewOptions={previewOptions}
          onPress={() => onOpenConversation(item.result.conversation.id, item.result.message.id)}
        />
      );
  }
}
