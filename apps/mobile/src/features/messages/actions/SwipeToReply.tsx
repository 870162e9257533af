import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../platform/services';
import { Icon } from '../../../ui/Icon';
import { DURATIONS_MS, SIZES } from '../../../ui/theme';
import { useMessageContext, type MessageProps } from '../message-context';
import { listMenuActions } from './message-actions';

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
const ACTIVATION_DISTANCE = 14;
const RETURN_ANIMATION = { duration: DURATIONS_MS.normal };

interface SwipeToReplyProps extends MessageProps {
  children: ReactNode;
}

/** The swipe goes to the left, because a swipe to the right is the system's back gesture on iOS. */
export function SwipeToReply({ message, children }: SwipeToReplyProps): ReactElement {
  const { canSend, onAction } = useMessageContext();
  const { haptics } = useServices();
  const distance = useSharedValue(0);
  const playHaptic = (): void => haptics.playEffect('selection');
  const startReply = (): void => onAction('reply', message);

  const gesture = Gesture.Pan()
    .withTestId(`swipe:${message.id}`)
    .enabled(listMenuActions(message, canSend).includes('reply'))
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const newDistance = clamp(-translationX, 0, MAX_DISTANCE);
      if (distance.get() < REPLY_DISTANCE && newDistance >= REPLY_DISTANCE) {
        scheduleOnRN(playHaptic);
      }
      distance.set(newDistance);
    })
    .onEnd((_event, hasSucceeded) => {
      if (hasSucceeded && distance.get() >= REPLY_DISTANCE) scheduleOnRN(startReply);
      distance.set(withTiming(0, RETURN_ANIMATION));
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={rowStyle}>
        {children}
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon icon={Reply} color="accent" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
