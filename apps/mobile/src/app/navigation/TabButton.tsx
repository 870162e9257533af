import type { LucideIcon } from 'lucide-react-native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SharingDot } from '../../features/circles/sharing/SharingDot';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import type { TabParamList } from './routes';

/** Five labels must fit side by side in a window 320 wide. */
const MAX_LABEL_FONT_SCALE = 1.2;

const TABS: Record<keyof TabParamList, { label: string; icon: LucideIcon; badgeLabel?: string }> = {
  ConversationList: { label: 'Chats', icon: MessageCircle },
  CallHistory: { label: 'Calls', icon: Phone, badgeLabel: 'missed' },
  Nearby: { label: 'Nearby', icon: Radar },
  CircleList: { label: 'Circles', icon: MapPinned, badgeLabel: 'new' },
  Settings: { label: 'Settings', icon: Settings },
};

export interface TabButtonProps {
  name: keyof TabParamList;
  /** The number of unread items. */
  badge?: string;
  isSharingLocation?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  name,
  badge,
  isSharingLocation,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { label, icon, badgeLabel = 'unread' } = TABS[name];
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Pressable
      role="tab"
      aria-label={badge ? `${label}, ${badge} ${badgeLabel}` : label}
      aria-valuetext={isSharingLocation ? 'Sharing your location' : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} />
        {isSharingLocation && <SharingDot />}
        {badge !== undefined && (
          <View style={styles.badge}>
            <View style={styles.badgeOutline}>
              <Badge text={badge} />
            </View>
          </View>
        )}
      </View>
      <Text
        variant="metadata"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: -8,
    left: 29,
    alignItems: 'flex-start',
    width: 60,
    transformOrigin: 'left',
    transform: [{ scale: 0.84 }],
  },
  badgeOutline: { padding: 2, borderRadius: 18, backgroundColor: colors.background },
}));
