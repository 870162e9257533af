import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
import { formatShortTtl, formatTtl } from '../ttl-labels';
import { TtlSheet } from '../TtlSheet';

interface TtlButtonProps {
  ttlSeconds: number | null;
  onChange: (ttlSeconds: number | null) => void;
}

/** Shows the conversation's default lifetime, and opens the sheet that changes it. */
export function TtlButton({ ttlSeconds, onChange }: TtlButtonProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTtl(selectedSeconds: number | null): void {
    setIsSheetOpen(false);
    if (selectedSeconds !== ttlSeconds) onChange(selectedSeconds);
  }

  return (
    <>
      <Pressable
        aria-label={`Disappearing messages: ${formatTtl(ttlSeconds)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        {ttlSeconds === null ? (
          <Icon icon={Timer} />
        ) : (
          <View style={styles.pill}>
            <Icon icon={Timer} color="accent" size={16} />
            <Text
              variant="footnote"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatShortTtl(ttlSeconds)}
            </Text>
          </View>
        )}
      </Pressable>
      <TtlSheet
        isOpen={isSheetOpen}
        title="Disappearing messages"
        description="New messages vanish for everyone this long after they're sent."
        value={ttlSeconds}
        onSelect={selectTtl}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 8,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
    backgroundColor: colors.accentTint,
  },
}));
