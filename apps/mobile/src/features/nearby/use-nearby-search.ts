import type { NearbyPoller, NearbyResult } from '@all-one/client';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { isForeground, subscribeToForeground } from '../../platform/foreground';
import { useServices } from '../../platform/services';
import { logUnexpectedError } from '../../session/log-unexpected-error';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';
import { useContactList } from '../contacts/use-contact-list';
import { useMapStatus } from '../maps/use-map-status';
import type { NearbyMode } from './ModeSwitch';
import type { NearbyViewProps } from './NearbyView';
import { useDiscovery } from './use-discovery';

/** Searches while the screen is visible. Requires discovery and the location permission. */
export function useNearbySearch(): NearbyViewProps {
  const navigation = useAppNavigation();
  const { nearby } = useSession();
  const { location } = useServices();
  const showErrorToast = useErrorToast();
  const discovery = useDiscovery();
  const [poller] = useState(() => nearby.createPoller(location));
  const { result, failure, isSearching } = useSyncExternalStore(poller.subscribe, poller.getState);
  const [radiusKm, setRadiusKm] = useState(useCurrentUser().nearbyRadiusKm);
  const [mode, setMode] = useState<NearbyMode>('list');
  const [isRefreshing, setIsRefreshing] = useState(false);
  usePollingWhileVisible(poller, radiusKm);

  useEffect(() => {
    if (failure?.type === 'error') logUnexpectedError(failure.error);
  }, [failure]);

  function refreshResults(): void {
    setIsRefreshing(true);
    void poller.start(radiusKm).then(() => setIsRefreshing(false));
  }

  return {
    result: useFilteredResult(result, radiusKm),
    failure,
    radiusKm,
    mode,
    isSearching,
    isRefreshing,
    isDisablingDiscovery: discovery.isSaving,
    isMapAvailable: useMapStatus() !== 'unavailable',
    onChangeRadius: setRadiusKm,
    onChangeMode: setMode,
    onRefresh: refreshResults,
    onRetry: () => void poller.start(radiusKm),
    onOpenServicesSettings: () => void location.openServicesSettings().catch(showErrorToast),
    onDisableDiscovery: discovery.onDisable,
    onOpenUser: ({ userId, distanceKm }) =>
      navigation.navigate('PublicProfile', { userId, distanceKm }),
  };
}

function usePollingWhileVisible(poller: NearbyPoller, radiusKm: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    function setPolling(isPolling: boolean): void {
      if (isPolling) void poller.start(radiusKm);
      else poller.stop();
    }
    setPolling(isForeground());
    const unsubscribe = subscribeToForeground(setPolling);
    return () => {
      unsubscribe();
      poller.stop();
    };
  }, [poller, isFocused, radiusKm]);
}

/** Applies a new block or a smaller `radiusKm` at once, because the next search can fail. */
function useFilteredResult(result: NearbyResult | null, radiusKm: number): NearbyResult | null {
  const blockedUsers = useContactList().data?.blockedUsers;
  return useMemo(() => {
    if (!result) return null;
    const blockedIds = new Set(blockedUsers?.map((user) => user.id));
    return {
      search: { ...result.search, radiusKm: Math.min(result.search.radiusKm, radiusKm) },
      users: result.users.filter(
        ({ userId, distanceKm }) => distanceKm <= radiusKm && !blockedIds.has(userId),
      ),
    };
  }, [result, radiusKm, blockedUsers]);
}
