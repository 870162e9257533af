import type { Network } from '@all-one/client';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { isForeground, subscribeToForeground } from '../platform/foreground';
import { useServices } from '../platform/services';

/** Revalidates fetched data when the app returns to the foreground or the network returns. */
export function SwrProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useServices();
  const [configuration] = useState(() => createConfiguration(network));
  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}

function createConfiguration(network: Network): ComponentProps<typeof SWRConfig>['value'] {
  return {
    // SWR calls initFocus and initReconnect only for a custom cache.
    provider: () => new Map(),
    // Screens miss events while they are closed or in the background, however briefly.
    dedupingInterval: 0,
    focusThrottleInterval: 0,
    isVisible: isForeground,
    isOnline: () => network.isOnline(),
    initFocus: (revalidate) => subscribeToForeground(() => revalidate()),
    initReconnect: (revalidate) => network.subscribe(revalidate),
  };
}
