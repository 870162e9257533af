import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from './Pressable';
import { SIZES } from './theme';

export interface RowContainerProps extends PressableProps {
  children?: ReactNode;
  onPress?: () => void;
}

/** The layout of a list row. Without `onPress` it is a plain view, which may contain buttons. */
export function RowContainer({
  children,
  style,
  onPress,
  ...pressableProps
}: RowContainerProps): ReactElement {
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Pressable
      {...pressableProps}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.row, pressableProps.disabled && styles.disabled, style]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.control,
    paddingHorizontal: SIZES.screenMargin,
    paddingVertical: 9,
  },
  disabled: { opacity: 0.45 },
});
