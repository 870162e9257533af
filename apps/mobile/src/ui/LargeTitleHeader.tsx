import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SIZES } from './theme';

interface LargeTitleHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: SIZES.header,
    paddingStart: SIZES.screenMargin,
    paddingEnd: SIZES.screenMargin - 2,
  },
  title: { flexGrow: 1, flexShrink: 0 },
});
