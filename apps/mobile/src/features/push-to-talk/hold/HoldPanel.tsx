import type { HoldState } from '@all-one/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, RADII, useTheme } from '../../../ui/theme';
import { useInputBarHeight } from '../../messages/composer/InputBar';
import { Waveform } from '../../voice-messages/Waveform';
import { DiscardControl } from './DiscardControl';
import { HoldButton } from './HoldButton';
import { HoldStatus } from './HoldStatus';
import { getMeterLevel, getMeterLevels } from './meter-levels';
import { getDiscardProgress, type TalkControl } from './talk-control';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);
const LIVE_COLORS = {
  accent: 'pushToTalkAccent',
  fill: 'pushToTalkFill',
  tint: 'pushToTalkTint',
} as const;
const LOCAL_COLORS = { accent: 'accent', fill: 'accentFill', tint: 'accentTint' } as const;

interface HoldPanelProps extends TalkControl {
  hold: HoldState;
}

/** Covers the preceding input bar, so that the talk button stays mounted under the finger. */
export function HoldPanel({ hold, ...control }: HoldPanelProps): ReactElement {
  const { slideDistance } = control;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inputBarHeight = useInputBarHeight();
  const isLocal = hold.phase === 'local' || hold.isAssistantRequest;
  const { accent, fill, tint } = isLocal ? LOCAL_COLORS : LIVE_COLORS;
  const level = hold.phase === 'starting' ? null : getMeterLevel(hold.levels.at(-1) ?? 0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - getDiscardProgress(slideDistance.get()),
  }));
  const frame = {
    marginTop: -inputBarHeight,
    marginBottom: -insets.bottom,
    paddingBottom: Math.max(insets.bottom + 4, styles.panel.paddingTop),
    backgroundColor: colors[tint],
  };
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={[styles.panel, frame]}>
      <View style={styles.details}>
        <Animated.View style={[styles.meter, fadeStyle]}>
          <HoldStatus hold={hold} color={accent} />
          <Waveform
            levels={getMeterLevels(hold.levels)}
            height={32}
            color={accent}
            isBarDimmed={(index) => index >= hold.levels.length}
          />
        </Animated.View>
        <DiscardControl {...control} />
      </View>
      <HoldButton {...control} level={level} color={fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    paddingTop: 18,
    paddingLeft: 20,
    paddingRight: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  details: { flex: 1, gap: 7 },
  meter: { gap: 7 },
});
