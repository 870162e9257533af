import type { ReactElement } from 'react';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles, SIZES } from '../../../ui/theme';

interface EmojiButtonProps {
  emoji: string;
  isSelected: boolean;
  onSelect: (emoji: string) => void;
}

export function EmojiButton({ emoji, isSelected, onSelect }: EmojiButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onSelect(emoji)}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
  },
  selectedButton: { backgroundColor: colors.messageHighlight },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
