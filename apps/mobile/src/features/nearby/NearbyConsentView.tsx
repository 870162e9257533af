import { MINUTE_MS, NEARBY_PING_TTL_MS } from '@all-one/protocol';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Permission } from '../../session/use-permission';
import { Button } from '../../ui/Button';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { Screen } from '../../ui/Screen';
import { NearbyEmptyState } from './NearbyEmptyState';
import type { Discovery } from './use-discovery';

interface NearbyConsentViewProps {
  discovery: Discovery;
  permission: Permission;
}

/** Asks for discovery, then for the permission. A denied permission takes precedence. */
export function NearbyConsentView({ discovery, permission }: NearbyConsentViewProps): ReactElement {
  function enableDiscovery(): void {
    discovery.onEnable();
    if (permission.status === 'undetermined') permission.onRequest();
  }

  return (
    <Screen>
      <LargeTitleHeader title="Nearby" />
      {discovery.isEnabled || permission.status === 'denied' ? (
        <PermissionPrompt {...permission} />
      ) : (
        <DiscoveryPrompt {...discovery} onEnable={enableDiscovery} />
      )}
    </Screen>
  );
}

function DiscoveryPrompt({ isSaving, onEnable }: Discovery): ReactElement {
  return (
    <NearbyEmptyState
      icon={Eye}
      title="See who's around"
      description={`To see people nearby, let them see you too. They get your name, photo, bio and a rounded distance, until ${NEARBY_PING_TTL_MS / MINUTE_MS} minutes after you leave this screen.`}
    >
      <Button label="Enable discovery" isLoading={isSaving} onPress={onEnable} />
    </NearbyEmptyState>
  );
}

function PermissionPrompt({ status, onRequest, onOpenSettings }: Permission): ReactElement | null {
  const description =
    'Nearby needs your location to work out who is around you. Others only ever see a rounded distance.';
  switch (status) {
    case 'undetermined':
      return (
        <NearbyEmptyState icon={MapPin} title="Use your location" description={description}>
          <Button label="Continue" onPress={onRequest} />
        </NearbyEmptyState>
      );
    case 'denied':
      return (
        <NearbyEmptyState icon={MapPinOff} title="Location is turned off" description={description}>
          <Button label="Open Settings" onPress={onOpenSettings} />
        </NearbyEmptyState>
      );
    default:
      return null;
  }
}
