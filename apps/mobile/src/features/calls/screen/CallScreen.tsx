import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { Overlay } from '../../../ui/Overlay';
import { MicrophoneDialog } from '../MicrophoneDialog';
import { useHasDeviceCall } from '../use-device-call';
import { useDisplayedCall } from '../use-displayed-call';
import { CallBackground } from './CallBackground';
import { CallView } from './CallView';
import { useCallControls } from './use-call-controls';

export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactElement {
  const hasCall = useHasDeviceCall();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !hasCall) navigation.goBack();
  }, [navigation, isFocused, hasCall]);

  return (
    <>
      <CallBackground />
      {isFocused && hasCall && <CallOverlay />}
    </>
  );
}

/** Sheets and the photo viewer render above the stack. As a later overlay, the call covers them. */
function CallOverlay(): ReactElement {
  const call = useDisplayedCall();
  const controls = useCallControls();
  return (
    <Overlay label="Call" onClose={controls.onClose}>
      {call && <CallView {...controls} call={call} />}
      <MicrophoneDialog />
    </Overlay>
  );
}
