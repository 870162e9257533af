import type { HoldState } from '@all-one/client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, type ColorName } from '../../../ui/theme';
import { useIsNarrow } from '../use-is-narrow';
import { getHoldTime, getHoldTitle, isNearTimeLimit } from './hold-labels';

interface HoldStatusProps {
  hold: HoldState;
  color: ColorName;
}

export function HoldStatus({ hold, color }: HoldStatusProps): ReactElement {
  const styles = useStyles();
  const isNearLimit = isNearTimeLimit(hold);
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.line}>
      {!hold.isAssistantRequest && (
        <Icon icon={hold.phase === 'local' ? CloudOff : Radio} color={color} size={18} />
      )}
      <Text
        variant="headline"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {getHoldTitle(hold, isNarrow)}
      </Text>
      <View style={isNearLimit && styles.warning}>
        <Text
          role="timer"
          variant="headline"
          color={isNearLimit ? 'onFill' : color}
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {getHoldTime(hold)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  warning: { paddingHorizontal: 8, borderRadius: 14, backgroundColor: colors.dangerFill },
}));
