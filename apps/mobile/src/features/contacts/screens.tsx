import { Stack } from '../../app/navigation/stack';
import { AddContactScreen } from './AddContactScreen';
import { ContactCodeScreen } from './ContactCodeScreen';
import { PublicProfileScreen } from './PublicProfileScreen';
import { ScanContactCodeScreen } from './ScanContactCodeScreen';

export const CONTACT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
    <Stack.Screen name="AddContact" component={AddContactScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="ScanContactCode" component={ScanContactCodeScreen} />
  </Stack.Group>
);
