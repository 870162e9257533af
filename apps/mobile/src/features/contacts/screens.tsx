import { Stack } from '../../app/navigation/stack';
import { AddContactScreen } from './add/AddContactScreen';
import { PublicProfileScreen } from './profile/PublicProfileScreen';
import { ContactCodeScreen } from './qr-code/ContactCodeScreen';
import { ScanContactCodeScreen } from './qr-code/ScanContactCodeScreen';

export const CONTACT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
    <Stack.Screen name="AddContact" component={AddContactScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="ScanContactCode" component={ScanContactCodeScreen} />
  </Stack.Group>
);
