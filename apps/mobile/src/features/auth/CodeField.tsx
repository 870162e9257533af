import { SIGN_IN_CODE_LENGTH } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII } from '../../ui/theme';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the boxes, so that autofill, paste and backspace work as usual. */
export function CodeField({ code, isInvalid, onChangeText }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 58,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.small,
    backgroundColor: colors.inputBackground,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // iOS ignores touches on a view whose opacity is below 0.01. The tiny font keeps the caret at
  // the end of the text wherever the user taps.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
