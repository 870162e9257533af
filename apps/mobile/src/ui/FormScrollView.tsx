import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from './theme';

/** The distance from the caret to the keyboard, which fits the field's error and a button. */
const KEYBOARD_OFFSET = 120;

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A padded column of fields or sections that keeps the focused input above the keyboard. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom }]}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 2,
    paddingBottom: SIZES.screenMargin,
  },
});
