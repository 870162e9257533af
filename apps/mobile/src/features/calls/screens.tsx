import { Stack } from '../../app/navigation/stack';
import { NewCallScreen } from './new/NewCallScreen';
import { CallScreen } from './screen/CallScreen';

export const CALL_SCREENS = (
  <Stack.Group>
    <Stack.Screen
      name="Call"
      component={CallScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="NewCall" component={NewCallScreen} />
  </Stack.Group>
);
