import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES } from './theme';

interface StackHeaderProps {
  title?: string;
  /** Content that follows the back button, in place of a centred title. */
  children?: ReactNode;
  actions?: ReactNode;
  hasSeparator?: boolean;
  onBack: () => void;
}

export function StackHeader({
  title,
  children,
  actions,
  hasSeparator = false,
  onBack,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, hasSeparator && styles.separator]}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: 4,
  },
  separator: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
  content: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: SIZES.touchTarget },
}));
