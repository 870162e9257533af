import type { Circle } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import type { CircleInviteViewProps } from './CircleInviteView';
import { useInviteCode } from './use-invite-code';

export function useCircleInvite(circle: Circle): CircleInviteViewProps {
  const navigation = useAppNavigation();
  const { circles } = useSession();
  const showErrorToast = useErrorToast();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const [query, setQuery] = useState('');
  const [pendingUserIds, setPendingUserIds] = useState<string[]>([]);

  function inviteUser(userId: string): void {
    setPendingUserIds((userIds) => [...userIds, userId]);
    void circles
      .inviteUser(circle.id, userId)
      .catch(showErrorToast)
      .finally(() => setPendingUserIds((userIds) => userIds.filter((id) => id !== userId)));
  }

  return {
    members: circle.members,
    inviteCode: useInviteCode(circle),
    contacts,
    hasFailed,
    query,
    pendingUserIds,
    onChangeQuery: setQuery,
    onInvite: inviteUser,
    onAddContact: () => navigation.navigate('AddContact', { shouldGoBack: true }),
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
