import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../../ui/theme';

const LOW_PERCENT = 20;
const FULL_PERCENT = 60;

export function BatteryLevel({ percent }: { percent: number }): ReactElement {
  const isLow = percent <= LOW_PERCENT;
  const chargedIcon = percent >= FULL_PERCENT ? BatteryFull : BatteryMedium;
  const color = isLow ? 'danger' : 'secondaryText';
  return (
    <View style={styles.level}>
      <Icon icon={isLow ? BatteryLow : chargedIcon} color={color} size={20} label="Battery" />
      <Text variant="footnote" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ level: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
