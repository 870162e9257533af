import type { ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getTextDirectionStyle } from './text-direction';
import { createThemedStyles, TYPOGRAPHY, useTheme } from './theme';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  ref?: Ref<NativeTextInput>;
}

/** An input with no frame that has the theme's font and colours, and the direction of `value`. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondaryText}
      // iOS derives the cursor, the handles and a translucent highlight from selectionColor.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.messageHighlight}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[styles.input, getTextDirectionStyle(inputProps.value), style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // lineHeight is omitted, because it misaligns a single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    letterSpacing: TYPOGRAPHY.body.letterSpacing,
  },
}));
