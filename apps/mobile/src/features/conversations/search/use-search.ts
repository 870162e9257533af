import type { ConversationSummary } from '@all-one/client';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBack } from '../../../ui/use-android-back';
import { useOpenDirectConversation } from '../use-open-conversation';
import type { SearchResults } from './search-items';
import { useSearchResults } from './use-search-results';

export interface Search {
  isOpen: boolean;
  query: string;
  /** Undefined while there is nothing to search for. */
  results?: SearchResults;
  hasFailed: boolean;
  pendingUserId: string | null;
  onOpen: () => void;
  onClose: () => void;
  onChangeQuery: (query: string) => void;
  onOpenContact: (userId: string) => void;
  onRetry: () => void;
}

export function useSearch(summaries: ConversationSummary[] = []): Search {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const { data, hasFailed, retryQuery } = useSearchResults(query, summaries);
  const { pendingUserId, openDirectConversation } = useOpenDirectConversation();
  const isFocused = useIsFocused();

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQuery('');
    setIsOpen(false);
  }, []);
  // The search stays open under a result's conversation, whose back action it must not take.
  useAndroidBack(isOpen && isFocused, closeSearch);

  return {
    isOpen,
    query,
    results: data,
    hasFailed,
    pendingUserId,
    onOpen: () => setIsOpen(true),
    onClose: closeSearch,
    onChangeQuery: setQuery,
    onOpenContact: openDirectConversation,
    onRetry: retryQuery,
  };
}
