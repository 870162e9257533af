import { getFailureCode, type NearbyFailure } from '@all-one/client';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps, ReactElement } from 'react';
import { getErrorMessage } from '../../session/error-messages';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { NEARBY_SATELLITE_ICONS, NearbyEmptyState } from './NearbyEmptyState';

interface SearchFailureStateProps {
  failure: NearbyFailure;
  onRetry: () => void;
  onOpenServicesSettings: () => void;
}

export function SearchFailureState({
  failure,
  onRetry,
  onOpenServicesSettings,
}: SearchFailureStateProps): ReactElement {
  switch (failure.type) {
    case 'servicesDisabled':
      return (
        <NearbyEmptyState
          icon={MapPinOff}
          title="Location services are off"
          description="Turn on location services in your phone's settings to see who is around you."
        >
          <Button label="Open Settings" onPress={onOpenServicesSettings} />
        </NearbyEmptyState>
      );
    case 'positionNotFound':
      return (
        <ErrorState
          icon={LocateOff}
          satelliteIcons={NEARBY_SATELLITE_ICONS}
          title="Couldn't find your location"
          description="Your phone can't tell where it is. It helps to turn on Wi-Fi or move near a window."
          onRetry={onRetry}
        />
      );
    case 'error':
      return <ErrorState {...describeError(failure.error)} onRetry={onRetry} />;
  }
}

function describeError(error: unknown): Omit<ComponentProps<typeof ErrorState>, 'onRetry'> {
  switch (getFailureCode(error)) {
    case 'network_error':
      return {
        title: 'No connection',
        description: 'Nearby will search again as soon as it can reach the server.',
      };
    case 'rate_limited':
      return {
        icon: Hourglass,
        satelliteIcons: NEARBY_SATELLITE_ICONS,
        title: 'Too many searches',
        description: getErrorMessage(error),
      };
    default:
      return { title: "Couldn't search nearby", description: getErrorMessage(error) };
  }
}
