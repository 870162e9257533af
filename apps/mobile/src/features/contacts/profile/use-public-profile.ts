import type { Profile } from '@all-one/protocol';
import { useMemo } from 'react';
import useSWR from 'swr';
import { getErrorMessage, getFailureMessage } from '../../../session/error-messages';
import { useCacheQuery } from '../../../session/use-cache-query';
import { useSession } from '../../../session/use-session';
import { createCachedUserQuery, type Relationship } from './cached-user-query';

export type PublicProfileState =
  | { status: 'loading' }
  | { status: 'failed'; error: string; onRetry: () => void }
  | { status: 'loaded'; profile: Profile; relationship: Relationship };

export function usePublicProfile(userId: string): PublicProfileState {
  const { contacts } = useSession();
  const cachedUser = useCacheQuery(useMemo(() => createCachedUserQuery(userId), [userId]));
  // A cached user is fetched too, because removing or unblocking them can drop them from the cache.
  const profileRequest = useSWR<Profile, unknown>(['profile', userId], () =>
    contacts.fetchProfile(userId),
  );
  // The cache takes priority, because the server's events keep it current.
  const profile = cachedUser.data?.profile ?? profileRequest.data;

  if (cachedUser.hasFailed) {
    const error = getFailureMessage('unexpected_error');
    return { status: 'failed', error, onRetry: cachedUser.retryQuery };
  }
  if (!cachedUser.data) return { status: 'loading' };
  if (profile) return { status: 'loaded', profile, relationship: cachedUser.data.relationship };
  if (profileRequest.isLoading) return { status: 'loading' };

  const error = getErrorMessage(profileRequest.error, { not_found: "This account doesn't exist." });
  return { status: 'failed', error, onRetry: () => void profileRequest.mutate() };
}
