import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextFieldFooter, type TextFieldFooterProps } from './TextFieldFooter';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles, RADII, SIZES } from './theme';

const BORDER_WIDTH = 2;

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, TextFieldFooterProps {
  label: string;
  /** Shows the label as the placeholder, for a form with one field. */
  hasInlineLabel?: boolean;
  icon?: LucideIcon;
  /** `card` is for a screen with the grouped background. */
  variant?: 'filled' | 'card';
}

export function TextField({
  label,
  hasInlineLabel = false,
  icon,
  variant = 'filled',
  error,
  hint,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hasInlineLabel && (
        <Text
          aria-hidden
          variant="footnote"
          weight="semibold"
          color="secondaryText"
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="secondaryText" size={20} />}
        <TextInput
          aria-label={label}
          placeholder={hasInlineLabel ? label : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      <TextFieldFooter
        value={inputProps.value}
        error={error}
        hint={hint}
        characterLimit={characterLimit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 16 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.inputBackground },
  card: { backgroundColor: colors.cardBackground },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: SIZES.control - 2 * BORDER_WIDTH },
  multilineInput: {
    minHeight: 96,
    paddingTop: 13,
    paddingBottom: 13,
    lineHeight: 22,
    verticalAlign: 'top',
  },
}));
