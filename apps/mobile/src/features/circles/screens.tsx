import { Stack } from '../../app/navigation/stack';
import { CircleScreen } from './CircleScreen';
import { NewCircleScreen } from './form/NewCircleScreen';
import { RenameCircleScreen } from './form/RenameCircleScreen';
import { GeofenceEditorScreen } from './geofences/GeofenceEditorScreen';
import { GeofenceListScreen } from './geofences/GeofenceListScreen';
import { CircleInfoScreen } from './info/CircleInfoScreen';
import { CircleInviteScreen } from './invite/CircleInviteScreen';
import { CircleConsentScreen } from './join/CircleConsentScreen';
import { JoinCircleScreen } from './join/JoinCircleScreen';
import { SosScreen } from './sos/SosScreen';

export const CIRCLE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Circle" component={CircleScreen} />
    <Stack.Screen name="CircleInfo" component={CircleInfoScreen} />
    <Stack.Screen name="CircleInvite" component={CircleInviteScreen} />
    <Stack.Screen name="NewCircle" component={NewCircleScreen} />
    <Stack.Screen name="RenameCircle" component={RenameCircleScreen} />
    <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
    <Stack.Screen name="CircleConsent" component={CircleConsentScreen} />
    <Stack.Screen name="GeofenceList" component={GeofenceListScreen} />
    <Stack.Screen name="GeofenceEditor" component={GeofenceEditorScreen} />
    <Stack.Screen
      name="Sos"
      component={SosScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
