import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES } from './theme';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the accessibility label. */
  label?: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label = 'Search', ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 12,
    borderRadius: RADII.small,
    backgroundColor: colors.inputBackground,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
}));
