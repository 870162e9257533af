import type { ReactElement } from 'react';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

const HIT_SLOP = { top: 10, bottom: 18, left: 12, right: 12 };

interface RateButtonProps {
  rate: number;
  isOwn: boolean;
  onPress: () => void;
}

export function RateButton({ rate, isOwn, onPress }: RateButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={`Playback speed ${rate}×`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.button, isOwn && styles.ownButton]}
    >
      <Text
        variant="metadata"
        weight="semibold"
        align="center"
        color={isOwn ? 'accentFill' : 'onFill'}
      >
        {rate}×
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin cancels the padding, so that the bubble keeps its height when the button appears.
  button: {
    minWidth: 32,
    marginVertical: -1,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 16,
    backgroundColor: colors.accentFill,
  },
  ownButton: { backgroundColor: colors.onFill },
}));
