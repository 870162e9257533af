import type { Session } from '@all-one/client';
import type { CurrentUser } from '@all-one/protocol';
import { useAtomValue } from 'jotai';
import { currentUserAtom, sessionAtom } from './session-atoms';

export function useSession(): Session {
  const session = useAtomValue(sessionAtom);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useCurrentUser(): CurrentUser {
  const currentUser = useAtomValue(currentUserAtom);
  if (!currentUser) throw new Error('useCurrentUser requires a signed-in user');
  return currentUser;
}
