import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';

/** The mark of a row that has the checkbox role. */
export function CheckboxMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onFill" size={15} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: colors.inactiveFill,
  },
  selectedMark: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
