import type { ConversationSummary } from '@all-one/client';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation, type TabParamList } from '../../../app/navigation/routes';
import { useConnectionLabel } from '../../../session/use-connection-label';
import { useCurrentUser } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { usePreviewOptions } from '../preview/use-preview-options';
import { useSearch } from '../search/use-search';
import { useConversationSummaries } from '../use-conversation-summaries';
import type { ConversationListViewProps } from './ConversationListView';
import { getTabBadge } from './unread-count';
import type { RowActions } from './use-row-actions';

export function useConversationList({
  onOpenActions,
  onAction,
}: RowActions): ConversationListViewProps {
  const navigation = useAppNavigation();
  const { data: summaries, hasFailed, retryQuery } = useConversationSummaries();
  const listRef = useRef<FlashListRef<ConversationSummary>>(null);
  useScrollToTop(listRef);
  useTabBadge(getTabBadge(summaries));

  const onOpenConversation = useCallback(
    (conversationId: string, messageId?: string) => {
      Keyboard.dismiss();
      navigation.navigate('Conversation', { conversationId, messageId });
    },
    [navigation],
  );

  return {
    summaries,
    hasFailed,
    listRef,
    rowHandlers: { onOpenConversation, onOpenActions, onAction },
    typists: useSessionValue('typingChanged', (session) => session.typing.getTypists()),
    speakers: useSessionValue('speakersChanged', ({ pushToTalk }) =>
      pushToTalk.speakers.getSpeakers(),
    ),
    previewOptions: usePreviewOptions(),
    connectionLabel: useConnectionLabel(),
    phoneNumber: useCurrentUser().phoneNumber,
    search: useSearch(summaries),
    onNewConversation: () => navigation.navigate('NewConversation'),
    onOpenNearby: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
    onRetry: retryQuery,
  };
}

/** Chats is the first tab and stays mounted, so its badge needs no query of its own. */
function useTabBadge(tabBarBadge: string | undefined): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useEffect(() => navigation.setOptions({ tabBarBadge }), [navigation, tabBarBadge]);
}
