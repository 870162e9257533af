import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayedCall } from '../displayed-call';
import { AudioRouteButton } from './AudioRouteButton';
import type { AudioRouteProps } from './AudioRouteSheet';
import { CallButton } from './CallButton';
import { CallSwitch } from './CallSwitch';

export interface CallControlsProps extends AudioRouteProps {
  call: DisplayedCall;
  onAccept: () => void;
  onDecline: () => void;
  onChangeMuted: (isMuted: boolean) => void;
  onHangUp: () => void;
  onCallAgain: () => void;
  /** Minimizes the call, or dismisses it if it has ended. */
  onClose: () => void;
}

export function CallControls({ call, ...props }: CallControlsProps): ReactElement | null {
  if (call.status === 'incoming') {
    return (
      <View style={[styles.row, styles.wideGap]}>
        <CallButton icon={PhoneOff} label="Decline" variant="end" onPress={props.onDecline} />
        <CallButton icon={Phone} label="Accept" variant="accept" onPress={props.onAccept} />
      </View>
    );
  }
  if (!call.ending) {
    return (
      <View style={styles.row}>
        <AudioRouteButton routes={props.routes} onSelectRoute={props.onSelectRoute} />
        <CallSwitch icon={MicOff} label="Mute" isOn={call.isMuted} onChange={props.onChangeMuted} />
        <CallButton icon={PhoneOff} label="End" variant="end" onPress={props.onHangUp} />
      </View>
    );
  }
  if (call.ending.kind === 'normal') return null;
  return (
    <View style={[styles.row, styles.wideGap]}>
      {call.ending.kind === 'retryable' && (
        <CallButton icon={Phone} label="Call again" variant="accept" onPress={props.onCallAgain} />
      )}
      {/* Close has the position of End, so that a late tap on End does not start a new call. */}
      <CallButton icon={X} label="Close" onPress={props.onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: 24, paddingBottom: 34 },
  wideGap: { gap: 74 },
});
