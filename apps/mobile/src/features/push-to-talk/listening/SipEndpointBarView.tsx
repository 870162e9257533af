import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);
const EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.fast);

/** An endpoint can stay connected for hours, so this bar does not float over the messages. */
export function SipEndpointBarView({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role="status"
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={styles.bar}
    >
      <Icon icon={Building2} color="pushToTalkAccent" size={15} />
      <Text
        variant="footnote"
        weight="semibold"
        color="pushToTalkAccent"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SIZES.screenMargin,
    paddingVertical: 6,
    backgroundColor: colors.pushToTalkTint,
  },
  label: { flexShrink: 1 },
}));
