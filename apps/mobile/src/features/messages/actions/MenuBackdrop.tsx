import { BlurView } from 'expo-blur';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Pressable } from '../../../ui/Pressable';
import { useTheme } from '../../../ui/theme';

interface MenuBackdropProps {
  /** The view that Android blurs. iOS blurs whatever is behind. */
  blurTargetRef?: RefObject<View | null>;
  onPress: () => void;
}

export function MenuBackdrop({ blurTargetRef, onPress }: MenuBackdropProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <BlurView
      blurTarget={blurTargetRef}
      blurMethod="dimezisBlurViewSdk31Plus"
      tint={colorScheme}
      intensity={40}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-label="Close menu"
        onPress={() => onPress()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
    </BlurView>
  );
}
