import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useContactList } from '../../contacts/use-contact-list';
import { useUnblockUser } from '../../contacts/use-unblock-user';
import { BlockedUsersView } from './BlockedUsersView';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { data, hasFailed, retryQuery } = useContactList();
  const unblock = useUnblockUser();
  return (
    <BlockedUsersView
      blockedUsers={data?.blockedUsers}
      hasFailed={hasFailed}
      isUnblocking={unblock.isPending}
      onUnblock={unblock.runAction}
      onRetry={retryQuery}
      onBack={() => navigation.goBack()}
    />
  );
}
