import useSWR from 'swr';
import { useServices } from '../../platform/services';
import { useTheme } from '../../ui/theme';

export type MapStatus = 'loading' | 'ready' | 'unavailable';

/** Loads the current theme's tiles. A screen shows its list while the map is `unavailable`. */
export function useMapStatus(): MapStatus {
  const { maps } = useServices();
  const { colorScheme } = useTheme();
  const { data: status = 'loading' } = useSWR(
    maps.isSupported && ['mapTiles', colorScheme],
    (): Promise<MapStatus> =>
      maps.loadTiles(colorScheme).then(
        () => 'ready',
        () => 'unavailable',
      ),
  );
  return maps.isSupported ? status : 'unavailable';
}
