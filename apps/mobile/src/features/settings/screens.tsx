import { Stack } from '../../app/navigation/stack';
import { NotificationSettingsScreen } from '../push/settings/NotificationSettingsScreen';
import { DeleteAccountScreen } from './account-deletion/DeleteAccountScreen';
import { BlockedUsersScreen } from './blocked-users/BlockedUsersScreen';
import { DevicesScreen } from './devices/DevicesScreen';

export const SETTINGS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
