import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { SIZES } from '../../../ui/theme';

interface CallHeaderProps {
  children?: ReactNode;
  onMinimize?: () => void;
}

export function CallHeader({ children, onMinimize }: CallHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onMinimize && <IconButton icon={ChevronDown} label="Minimize" onPress={onMinimize} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.header,
    paddingHorizontal: 8,
  },
});
