import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY, type ColorName } from './theme';

const ICON_SIZE = 15;

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

/** A footnote with an icon that is centred on its first line at every text size. */
export function IconNote({ icon, text, color = 'secondaryText' }: IconNoteProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const iconSize = ICON_SIZE * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: TYPOGRAPHY.footnote.lineHeight * fontScale }]}>
        <Icon icon={icon} color={color} size={iconSize} />
      </View>
      <Text variant="footnote" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1, minWidth: 0 },
});
