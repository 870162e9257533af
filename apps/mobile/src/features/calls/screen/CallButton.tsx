import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable, type PressableProps } from '../../../ui/Pressable';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { useTheme, type ColorName } from '../../../ui/theme';

const BUTTON_SIZE = 68;

type CallButtonVariant = 'neutral' | 'selected' | 'accept' | 'end';

const VARIANT_COLORS: Record<CallButtonVariant, { background: ColorName; foreground: ColorName }> =
  {
    neutral: { background: 'tintOnFill', foreground: 'onFill' },
    selected: { background: 'onFill', foreground: 'callBackground' },
    accept: { background: 'successFill', foreground: 'onFill' },
    end: { background: 'dangerFill', foreground: 'onFill' },
  };

interface CallButtonProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  icon: LucideIcon;
  label: string;
  variant?: CallButtonVariant;
  onPress: () => void;
}

export function CallButton({
  icon,
  label,
  variant = 'neutral',
  onPress,
  ...accessibilityProps
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={28} strokeWidth={1.9} />
      </View>
      <Text {...BAR_LINE_PROPS} variant="footnote">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 9, width: 92 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
  },
});
