import type { ReactElement } from 'react';
import { SettingsView } from './SettingsView';
import { useSettings } from './use-settings';

export function SettingsScreen(): ReactElement {
  return <SettingsView {...useSettings()} />;
}
