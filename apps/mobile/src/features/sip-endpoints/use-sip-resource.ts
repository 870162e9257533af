import { SECOND_MS } from '@all-one/protocol';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import useSWR, { type KeyedMutator } from 'swr';
import { getErrorMessage } from '../../session/error-messages';

/** The server sends no event for an attempt, and an owner who sets up a phone waits for each. */
const POLL_INTERVAL_MS = 3 * SECOND_MS;

export interface SipResource<Data> {
  /** Undefined while loading. */
  data: Data | undefined;
  /** Why the last fetch failed, in the users' words. */
  error: string | undefined;
  mutate: KeyedMutator<Data>;
}

/** Fetches whenever the screen gains focus, and with `shouldPoll` for as long as it has focus. */
export function useSipResource<Data>(
  key: string,
  fetchData: () => Promise<Data>,
  { shouldPoll }: { shouldPoll: boolean },
): SipResource<Data> {
  const isFocused = useIsFocused();
  const { data, error, isLoading, mutate } = useSWR<Data, unknown>(key, fetchData, {
    revalidateOnMount: false,
    refreshInterval: shouldPoll && isFocused ? POLL_INTERVAL_MS : 0,
  });
  useFocusEffect(useCallback(() => void mutate(), [mutate]));
  return { data, error: error && !isLoading ? getErrorMessage(error) : undefined, mutate };
}
