import type { SharingState } from '@all-one/client';
import { useSessionValue } from '../../../session/use-session-value';

export function useSharingState(): SharingState {
  return useSessionValue('locationSharingChanged', ({ circles }) => circles.sharing.getState());
}
