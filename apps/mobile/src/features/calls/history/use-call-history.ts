import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useConnectionLabel } from '../../../session/use-connection-label';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';
import { useContactList } from '../../contacts/use-contact-list';
import { useCallConversation } from '../use-start-call';
import type { CallHistoryViewProps } from './CallHistoryView';
import { countUnseenEntries, useCallHistoryEntries } from './use-call-history-entries';

export function useCallHistory(): CallHistoryViewProps {
  const navigation = useAppNavigation();
  const { userId: currentUserId } = useSession();
  const { data: entries, hasFailed, retryQuery } = useCallHistoryEntries();
  useMarkHistorySeen(countUnseenEntries(entries ?? []));

  function openEndpointOwner(userId: string): void {
    if (userId === currentUserId) navigation.navigate('SipEndpointList');
    else navigation.navigate('PublicProfile', { userId });
  }

  return {
    entries,
    hasFailed,
    currentUserId,
    startOfTodayMs: useStartOfToday(),
    blockedUsers: useContactList().data?.blockedUsers ?? [],
    connectionLabel: useConnectionLabel(),
    onCall: useCallConversation(),
    onOpenConversation: (conversationId) => navigation.navigate('Conversation', { conversationId }),
    onOpenOwner: openEndpointOwner,
    onNewCall: () => navigation.navigate('NewCall'),
    onRetry: retryQuery,
  };
}

function useMarkHistorySeen(unseenCount: number): void {
  const { calls } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  useEffect(() => {
    if (isVisible && unseenCount > 0) calls.history.markSeen().catch(logUnexpectedError);
  }, [calls, isVisible, unseenCount]);
}
