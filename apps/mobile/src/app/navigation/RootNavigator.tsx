import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ASSISTANT_SCREENS } from '../../features/assistant/screens';
import { CodeEntryScreen } from '../../features/auth/CodeEntryScreen';
import { SignInScreen } from '../../features/auth/SignInScreen';
import { CallLayout } from '../../features/calls/CallLayout';
import { CALL_SCREENS } from '../../features/calls/screens';
import { CIRCLE_SCREENS } from '../../features/circles/screens';
import { useContactLinkNavigation } from '../../features/contacts/incoming-contact-link';
import { CONTACT_SCREENS } from '../../features/contacts/screens';
import { CONVERSATION_SCREENS } from '../../features/conversations/screens';
import { MESSAGE_SCREENS } from '../../features/messages/screens';
import { PushOverlays } from '../../features/push/PushOverlays';
import { AppSpeakerBanner } from '../../features/push-to-talk/listening/AppSpeakerBanner';
import { SETTINGS_SCREENS } from '../../features/settings/screens';
import { SIP_SCREENS } from '../../features/sip-endpoints/screens';
import { ProfileScreen } from '../../features/users/ProfileScreen';
import { ProfileSetupScreen } from '../../features/users/ProfileSetupScreen';
import { currentUserAtom } from '../../session/session-atoms';
import { SessionProblemOverlay } from '../SessionProblemOverlay';
import type { RootStackParamList } from './routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

/** Each view draws its own header, so that its stories show the whole screen. */
export function RootNavigator(): ReactElement {
  const user = useAtomValue(currentUserAtom);
  const hasProfile = user !== null && user.displayName !== null;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useContactLinkNavigation(navigationRef, hasProfile);
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator
        // iOS 26 otherwise goes back on a swipe from anywhere, which competes with maps and sliders.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={hasProfile ? (props) => <CallLayout {...props} /> : undefined}
      >
        {!user && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {user && !hasProfile && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {hasProfile && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            {ASSISTANT_SCREENS}
            {CALL_SCREENS}
            {CIRCLE_SCREENS}
            {CONTACT_SCREENS}
            {CONVERSATION_SCREENS}
            {MESSAGE_SCREENS}
            {SETTINGS_SCREENS}
            {SIP_SCREENS}
          </>
        )}
      </Stack.Navigator>
      {hasProfile && <AppSpeakerBanner />}
      {hasProfile && <PushOverlays navigation={navigationRef} />}
      {hasProfile && <SessionProblemOverlay />}
    </NavigationContainer>
  );
}
