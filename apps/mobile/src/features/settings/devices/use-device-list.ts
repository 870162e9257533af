import type { Device } from '@all-one/protocol';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useSWR, { type SWRResponse } from 'swr';
import { useSession } from '../../../session/use-session';

/** Fetches the account's devices whenever the screen gains focus, as no event announces them. */
export function useDeviceList(): SWRResponse<Device[], unknown> {
  const { account } = useSession();
  const response = useSWR<Device[], unknown>('devices', () => account.fetchDevices(), {
    revalidateOnMount: false,
  });
  const { mutate } = response;
  useFocusEffect(useCallback(() => void mutate(), [mutate]));
  return response;
}
