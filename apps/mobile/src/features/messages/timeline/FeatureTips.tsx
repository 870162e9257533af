import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII, SIZES, type GradientName } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';

const TIPS: { icon: LucideIcon; gradient: GradientName; text: string }[] = [
  {
    icon: Mic,
    gradient: 'orange',
    text: 'Hold the microphone to talk live, like on a walkie-talkie.',
  },
  { icon: Timer, gradient: 'violet', text: 'Tap the timer to make new messages disappear.' },
  { icon: Phone, gradient: 'green', text: 'Tap the phone to call for free.' },
];

/** Explains the conversation screen's icon buttons. */
export function FeatureTips(): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.card, !hasLargeText && styles.narrowCard]}>
      {TIPS.map(({ icon, gradient, text }) => (
        <View key={text} style={styles.tip}>
          {!hasLargeText && (
            <GradientTile gradient={gradient} size={34}>
              <Icon icon={icon} color="onFill" size={18} />
            </GradientTile>
          )}
          <Text variant="subhead" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 14,
    width: '100%',
    padding: SIZES.screenMargin,
    borderRadius: RADII.card,
    backgroundColor: colors.inputBackground,
  },
  narrowCard: { maxWidth: 304 },
  tip: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
