import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InlineError } from '../../../ui/InlineError';
import { TextInput, type TextInputProps } from '../../../ui/TextInput';
import { createThemedStyles, SIZES, TYPOGRAPHY } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { getLengthError } from './message-length';

const MAX_LINE_COUNT = 5;
/** Five large lines and the keyboard would cover the timeline. */
const MAX_LARGE_LINE_COUNT = 3;
const { lineHeight } = TYPOGRAPHY.body;
const VERTICAL_PADDING = (SIZES.touchTarget - lineHeight) / 2;
const BAR_PADDING = 6;

function getInputHeight(lineCount: number, fontScale: number): number {
  return Math.max(lineCount * lineHeight * fontScale + 2 * VERTICAL_PADDING, SIZES.touchTarget);
}

/** Returns the bar's height with one line of text. */
export function useInputBarHeight(): number {
  return getInputHeight(1, useWindowDimensions().fontScale) + 2 * BAR_PADDING;
}

interface InputBarProps extends Pick<TextInputProps, 'ref' | 'value' | 'onChangeText'> {
  label: string;
  maxTextLength?: number;
  leadingButton?: ReactNode;
  trailingButton: ReactNode;
}

/** The input of a message or caption, between its buttons. */
export function InputBar({
  label,
  maxTextLength,
  leadingButton,
  trailingButton,
  ...inputProps
}: InputBarProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineCount = useHasLargeText() ? MAX_LARGE_LINE_COUNT : MAX_LINE_COUNT;
  const maxHeight = getInputHeight(lineCount, fontScale);
  const lengthError = getLengthError(inputProps.value, maxTextLength);
  return (
    <View>
      {lengthError !== null && (
        <View style={styles.error}>
          <InlineError message={lengthError} />
        </View>
      )}
      <View style={styles.bar}>
        <View style={styles.leading}>{leadingButton}</View>
        <TextInput
          {...inputProps}
          multiline
          aria-label={label}
          placeholder={label}
          style={[styles.input, { maxHeight }]}
        />
        {trailingButton}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  error: { paddingHorizontal: SIZES.screenMargin, paddingTop: 8 },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: BAR_PADDING,
    paddingRight: 12,
  },
  leading: { minWidth: 12, paddingHorizontal: 4 },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    marginRight: 8,
    paddingHorizontal: 16,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.inputBackground,
    lineHeight,
  },
}));
