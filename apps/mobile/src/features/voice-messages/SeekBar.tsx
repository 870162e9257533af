import { computePeaks, MAX_WAVEFORM_PEAK } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { SIZES, type ColorName } from '../../ui/theme';
import { Waveform } from './Waveform';

const BAR_COUNT = 36;
const HEIGHT = 24;
const TOUCH_PADDING = (SIZES.touchTarget - HEIGHT) / 2;
/** Less than a bubble's long press and its reply swipe need. */
const MAX_TAP_DURATION_MS = 300;
const DRAG_DISTANCE = 6;

interface SeekBarProps {
  waveform: number[];
  /** Null unless this is the player's current message. Until then a drag is a reply swipe. */
  playedFraction: number | null;
  isUnplayed: boolean;
  color: ColorName;
  onSeek: (fraction: number) => void;
}

export function SeekBar({
  waveform,
  playedFraction,
  isUnplayed,
  color,
  onSeek,
}: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const getFraction = ({ x }: { x: number }): number => clamp(x / width, 0, 1);

  const tap = Gesture.Tap()
    .withTestId('seek')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(DRAG_DISTANCE)
    .onStart((event) => onSeek(getFraction(event)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(playedFraction !== null)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .onUpdate((event) => setDraggedFraction(getFraction(event)))
    .onEnd((event, hasSucceeded) => {
      if (hasSucceeded) onSeek(getFraction(event));
    })
    .onFinalize(() => setDraggedFraction(null));

  const highlightedFraction = draggedFraction ?? playedFraction ?? Number(isUnplayed);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        testID="seek-bar"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchTarget}
      >
        <Waveform
          levels={computePeaks(waveform, BAR_COUNT).map((peak) => peak / MAX_WAVEFORM_PEAK)}
          height={HEIGHT}
          color={color}
          isBarDimmed={(index) => index >= highlightedFraction * BAR_COUNT}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: { marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
});
