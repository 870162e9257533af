import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import { Text } from './Text';
import { createThemedStyles, RADII } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <RowContainer
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text
              variant={isSelected ? 'headline' : 'body'}
              color={isSelected ? 'accent' : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
            {isSelected && <Icon icon={Check} color="accent" size={20} />}
          </RowContainer>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { minHeight: 50, borderRadius: RADII.small },
  selectedOption: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
