import type { Circle } from '@all-one/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAP_SHADOW, MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';

export interface CircleMapHeaderProps {
  circle: Circle;
  onOpenInfo: () => void;
  onInvite: () => void;
  onBack: () => void;
}

export function CircleMapHeader({
  circle,
  onOpenInfo,
  onInvite,
  onBack,
}: CircleMapHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" variant="floating" onPress={onBack} />
      <Pressable
        aria-label={`${circle.name}, circle info`}
        hitSlop={2}
        onPress={() => onOpenInfo()}
        style={styles.title}
      >
        <Text
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          directionFrom={circle.name}
          style={styles.name}
        >
          {circle.name}
        </Text>
        <Icon icon={ChevronRight} color="secondaryText" size={16} />
      </Pressable>
      <IconButton icon={UserRoundPlus} label="Invite" variant="floating" onPress={onInvite} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: SIZES.header,
    paddingHorizontal: SIZES.screenMargin - 2,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 40,
    paddingStart: 18,
    paddingEnd: 10,
    borderRadius: 20,
    backgroundColor: colors.cardBackground,
    boxShadow: MAP_SHADOW,
  },
  name: { flexShrink: 1 },
}));
