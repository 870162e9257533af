import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, DURATIONS_MS, FLOATING_SHADOW } from '../../../ui/theme';
import { EmojiButton } from './EmojiButton';

export const QUICK_REACTIONS_HEIGHT = 52;
const QUICK_EMOJIS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];
const ENTERING_ANIMATION = FadeInDown.duration(DURATIONS_MS.fast);

interface QuickReactionsProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
  onShowAll: () => void;
}

export function QuickReactions({
  selectedEmoji,
  onSelect,
  onShowAll,
}: QuickReactionsProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.bar}>
      {QUICK_EMOJIS.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onSelect={onSelect}
        />
      ))}
      <IconButton icon={Plus} label="More reactions" variant="tinted" onPress={onShowAll} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: QUICK_REACTIONS_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: QUICK_REACTIONS_HEIGHT / 2,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
}));
