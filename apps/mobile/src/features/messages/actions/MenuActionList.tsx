import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import {
  createThemedStyles,
  DURATIONS_MS,
  FLOATING_SHADOW,
  MAX_BAR_FONT_SCALE,
  RADII,
} from '../../../ui/theme';
import { useMessageContext, type MessageProps } from '../message-context';
import { getActionLabel, listMenuActions, type MenuAction } from './message-actions';

const ENTERING_ANIMATION = FadeInUp.duration(DURATIONS_MS.fast);

const ACTION_ICONS: Record<MenuAction, LucideIcon> = {
  retry: RotateCw,
  reply: Reply,
  forward: Forward,
  copy: Copy,
  edit: Pencil,
  info: Info,
  delete: Trash,
};

interface MenuActionListProps extends MessageProps {
  style: ViewStyle;
  onSelect: (action: MenuAction) => void;
}

export function MenuActionList({ message, style, onSelect }: MenuActionListProps): ReactElement {
  const { canSend } = useMessageContext();
  const styles = useStyles();
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={[styles.list, style]}>
      <ScrollView role="menu" bounces={false}>
        {listMenuActions(message, canSend).map((action, index) => {
          const color = action === 'delete' ? 'danger' : 'text';
          return (
            <RowContainer
              key={action}
              role="menuitem"
              onPress={() => onSelect(action)}
              style={[styles.row, index > 0 && styles.separator]}
            >
              <Text color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
                {getActionLabel(action, message)}
              </Text>
              <Icon icon={ACTION_ICONS[action]} color={color} size={20} />
            </RowContainer>
          );
        })}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexShrink: 1,
    width: 246,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  row: { minHeight: 46 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  label: { flex: 1 },
}));
