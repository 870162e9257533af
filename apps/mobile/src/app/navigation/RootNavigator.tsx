import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../../features/auth/CodeEntryScreen';
import { SignInScreen } from '../../features/auth/SignInScreen';
import { ProfileScreen } from '../../features/users/ProfileScreen';
import { ProfileSetupScreen } from '../../features/users/ProfileSetupScreen';
import { currentUserAtom } from '../../session/session-atoms';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each view draws its own header, so that its stories show the whole screen. */
export function RootNavigator(): ReactElement {
  const user = useAtomValue(currentUserAtom);
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!user && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {user && user.displayName === null && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {user && user.displayName !== null && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
