import type { ReactElement } from 'react';
import { ExampleTabs } from '../../app/navigation/ExampleTabs.fixtures';
import type { Appearance } from '../../platform/system-ui';
import { ignoreEvent } from '../../ui/story';
import type { OptionSheet } from '../../ui/use-option-sheet';
import { CURRENT_USER, EXAMPLE_SERVER_URL, OPEN_DIALOG } from '../contacts/contact.fixtures';
import type { PreferenceSectionsProps } from './PreferenceSections';
import { SettingsView, type SettingsViewProps } from './SettingsView';

export function createSheet<Value>(value: Value, isOpen = false): OptionSheet<Value> {
  return { value, isOpen, onOpen: ignoreEvent, onSelect: ignoreEvent, onClose: ignoreEvent };
}

export const PREFERENCES: PreferenceSectionsProps = {
  assistant: { linkState: 'linked', onPress: ignoreEvent },
  defaultTtl: createSheet<number | null>(null),
  nearbyRadius: createSheet<number>(25),
  appearance: createSheet<Appearance>('system'),
  hasNotifications: true,
  blockedUserCount: 2,
  sipEndpointSummary: '1 active',
  deviceCount: 2,
  onOpenNotifications: ignoreEvent,
  onOpenBlockedUsers: ignoreEvent,
  onOpenSipEndpoints: ignoreEvent,
  onOpenDevices: ignoreEvent,
};

export function ExampleSettings(props: Partial<SettingsViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="Settings">
      <SettingsView
        user={CURRENT_USER}
        serverUrl={EXAMPLE_SERVER_URL}
        preferences={PREFERENCES}
        signOutDialog={{ ...OPEN_DIALOG, isOpen: false }}
        onEditProfile={ignoreEvent}
        onShowCode={ignoreEvent}
        onSignOut={ignoreEvent}
        onDeleteAccount={ignoreEvent}
        {...props}
      />
    </ExampleTabs>
  );
}
