import type { ReactElement } from 'react';
import { ExampleTabs } from '../../app/navigation/ExampleTabs.fixtures';
import type { PermissionStatus } from '../../platform/permission';
import { ignoreEvent, type Story } from '../../ui/story';
import { NearbyConsentView } from './NearbyConsentView';

interface ExampleProps {
  isEnabled: boolean;
  status: PermissionStatus;
}

function Example({ isEnabled, status }: ExampleProps): ReactElement {
  return (
    <ExampleTabs selectedTab="Nearby">
      <NearbyConsentView
        discovery={{ isEnabled, isSaving: false, onEnable: ignoreEvent, onDisable: ignoreEvent }}
        permission={{ status, onRequest: ignoreEvent, onOpenSettings: ignoreEvent }}
      />
    </ExampleTabs>
  );
}

export const NotDiscoverable: Story = () => <Example isEnabled={false} status="undetermined" />;
export const PermissionNotAsked: Story = () => <Example isEnabled status="undetermined" />;
export const PermissionDenied: Story = () => <Example isEnabled status="denied" />;
