import type { Session } from '@all-one/client';
import type { CurrentUser } from '@all-one/protocol';
import { atom } from 'jotai';
import { logUnexpectedError } from './log-unexpected-error';

export const sessionAtom = atom<Session | null>(null);
export const currentUserAtom = atom<CurrentUser | null>(null);

/** Makes `session` the app's session, and keeps `currentUserAtom` up to date, until it ends. */
export const activateSessionAtom = atom(null, async (_get, set, session: Session) => {
  async function refreshCurrentUser(): Promise<void> {
    set(currentUserAtom, await session.account.getCurrentUser());
  }

  session.events.on(
    'currentUserChanged',
    () => void refreshCurrentUser().catch(logUnexpectedError),
  );
  session.events.on('backgroundError', logUnexpectedError);
  session.events.on('ended', () => {
    set(sessionAtom, null);
    set(currentUserAtom, null);
  });

  // Both atoms change in one tick, so no render sees one without the other.
  const currentUser = await session.account.getCurrentUser();
  set(sessionAtom, session);
  set(currentUserAtom, currentUser);
});
