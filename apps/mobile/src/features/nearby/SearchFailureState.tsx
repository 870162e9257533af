import { getFailureCode, type NearbyFailure } from '@all-one/client';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../session/error-messages';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { NearbyEmptyState } from './NearbyEmptyState';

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
  const retryButton = <Button label="Retry" icon={RotateCw} onPress={onRetry} />;

  if (failure.type === 'servicesDisabled') {
    return (
      <NearbyEmptyState
        icon={MapPinOff}
        title="Location services are off"
        description="Turn on location services in your phone's settings to see who is around you."
      >
        <Button label="Open Settings" onPress={onOpenServicesSettings} />
      </NearbyEmptyState>
    );
  }
  if (failure.type === 'positionNotFound') {
    return (
      <NearbyEmptyState
        icon={LocateOff}
        title="Couldn't find your location"
        description="Your phone can't tell where it is. It helps to turn on Wi-Fi or move near a window."
      >
        {retryButton}
      </NearbyEmptyState>
    );
  }

  const description = getErrorMessage(failure.error);
  switch (getFailureCode(failure.error)) {
    case 'network_error':
      return (
        <NearbyEmptyState
          icon={WifiOff}
          title="No connection"
          description="Nearby will search again as soon as it can reach the server."
        >
          {retryButton}
        </NearbyEmptyState>
      );
    case 'rate_limited':
      return (
        <NearbyEmptyState icon={Hourglass} title="Searching is paused" description={description}>
          {retryButton}
        </NearbyEmptyState>
      );
    default:
      return (
        <ErrorState title="Couldn't search nearby" description={description} onRetry={onRetry} />
      );
  }
}
