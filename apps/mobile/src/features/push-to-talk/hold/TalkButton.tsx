import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../ui/Icon';
import { createThemedStyles, SIZES } from '../../../ui/theme';
import { DISCARD_DISTANCE, RELEASE_DISCARD_DISTANCE, type TalkControl } from './talk-control';

export function TalkButton(props: TalkControl): ReactElement {
  const { isHolding, slideDistance, hasOtherSpeaker, onStart, onEnd } = props;
  const styles = useStyles();
  const label = isHolding ? 'Stop talking' : 'Talk';

  // An unmounted button receives no release.
  useEffect(() => () => onEnd('interrupted'), [onEnd]);

  const gesture = Gesture.Pan()
    .withTestId('talk')
    .minDistance(0)
    .onBegin(() => scheduleOnRN(onStart, 'press'))
    .onUpdate(({ translationX }) => {
      slideDistance.set(clamp(-translationX, 0, DISCARD_DISTANCE));
      if (-translationX >= DISCARD_DISTANCE) scheduleOnRN(onEnd, 'discarded');
    })
    .onFinalize(({ state }) => {
      const releaseReason =
        slideDistance.get() >= RELEASE_DISCARD_DISTANCE ? 'discarded' : 'released';
      slideDistance.set(0);
      scheduleOnRN(onEnd, state === State.CANCELLED ? 'interrupted' : releaseReason);
    });

  function toggleHold(): void {
    if (isHolding) onEnd('released');
    else onStart('toggle');
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="talk-button"
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={
          isHolding ? undefined : 'Opens the microphone until you activate it again'
        }
        // VoiceOver sends the tap, and TalkBack the action.
        onAccessibilityTap={toggleHold}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={toggleHold}
        style={[styles.button, hasOtherSpeaker && styles.busyButton]}
      >
        <Icon icon={Mic} color={hasOtherSpeaker ? 'secondaryText' : 'onFill'} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.accentFill,
  },
  busyButton: { backgroundColor: colors.inputBackground },
}));
