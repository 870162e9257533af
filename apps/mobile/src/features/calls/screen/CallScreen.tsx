import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { Overlay } from '../../../ui/Overlay';
import { MicrophonePrompt } from '../MicrophonePrompt';
import { useCallConversationId } from '../use-device-call';
import { useDisplayedCall } from '../use-displayed-call';
import { CallBackground } from './CallBackground';
import { CallView } from './CallView';
import { useCallControls } from './use-call-controls';

export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactElement {
  const conversationId = useCallConversationId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && conversationId === null) navigation.goBack();
  }, [navigation, isFocused, conversationId]);

  return (
    <>
      <CallBackground />
      {isFocused && conversationId !== null && <CallOverlay conversationId={conversationId} />}
    </>
  );
}

/** Sheets and the photo viewer lie above the stack. As a later overlay, the call covers them. */
function CallOverlay({ conversationId }: { conversationId: string }): ReactElement {
  const call = useDisplayedCall(conversationId);
  const controls = useCallControls(conversationId);
  return (
    <Overlay label="Call" onClose={controls.onClose}>
      {call && <CallView {...controls} call={call} />}
      <MicrophonePrompt />
    </Overlay>
  );
}
