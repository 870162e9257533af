import type { ReactElement, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from './theme';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  /** `dim` suits a control with its own shape; `highlight` suits a row. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Pressable({
  feedback = 'dim',
  role = 'button',
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dim: { opacity: 0.65 },
  highlight: { backgroundColor: colors.pressHighlight },
}));
