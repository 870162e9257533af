import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import type { RootStackParamList } from '../../app/navigation/routes';
import { useSessionValue } from '../../session/use-session-value';
import { DialogsHiddenContext } from '../../ui/ConfirmationDialog';
import { CallBar } from './bar/CallBar';
import { CallBarInset } from './bar/CallBarInset';
import { MicrophoneDialog } from './MicrophoneDialog';
import { useHasDeviceCall, useIncomingCall } from './use-device-call';
import { useEndedCallDismissal } from './use-ended-call-dismissal';

interface CallLayoutProps {
  state: NavigationState;
  navigation: NavigationHelpers<RootStackParamList>;
  children: ReactNode;
}

/** Wraps the root stack. It opens the Call screen, and shows the call bar over all others. */
export function CallLayout({ state, navigation, children }: CallLayoutProps): ReactElement {
  const hasCall = useHasDeviceCall();
  const incomingCallId = useIncomingCall()?.id;
  const isInCall = useSessionValue('currentCallChanged', ({ calls }) => calls.isInCall());
  const isCallScreenOpen = state.routes[state.index]?.name === 'Call';
  const isMinimized = hasCall && !isCallScreenOpen;

  const openCallScreen = (): void => navigation.navigate('Call');
  const handleCallStart = useEffectEvent(openCallScreen);
  useEffect(() => {
    if (incomingCallId || isInCall) handleCallStart();
  }, [incomingCallId, isInCall]);
  useEndedCallDismissal(isMinimized);

  return (
    <>
      <CallBarInset isBarVisible={isMinimized}>
        {/* The call's own dialog renders in a portal, outside this context. */}
        <DialogsHiddenContext value={isCallScreenOpen}>{children}</DialogsHiddenContext>
      </CallBarInset>
      {isMinimized && <CallBar onPress={openCallScreen} />}
      {!isCallScreenOpen && <MicrophoneDialog />}
    </>
  );
}
