import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, MAX_BAR_FONT_SCALE, RADII } from '../../../ui/theme';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);
const EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.fast);

/** Floats at the top of its parent, so that nothing moves when a phone connects. */
export function ConnectedPhonesView({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role="status"
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={styles.pill}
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
  pill: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '80%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.pushToTalkTint,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
