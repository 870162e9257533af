import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { useOptionSheet } from '../../../ui/use-option-sheet';
import { ConversationTtlSheet } from '../ConversationTtlSheet';
import { formatShortTtl, formatTtl } from '../ttl-labels';

interface TtlButtonProps {
  ttlSeconds: number | null;
  onChange: (ttlSeconds: number | null) => void;
}

/** Shows the conversation's default TTL, and opens the sheet that changes it. */
export function TtlButton({ ttlSeconds, onChange }: TtlButtonProps): ReactElement {
  const styles = useStyles();
  const ttlSheet = useOptionSheet(ttlSeconds, onChange);
  const hasLargeText = useHasLargeText();

  return (
    <>
      <Pressable
        aria-label={`Disappearing messages: ${formatTtl(ttlSeconds)}`}
        onPress={ttlSheet.onOpen}
        style={styles.button}
      >
        {ttlSeconds === null ? (
          <Icon icon={Timer} />
        ) : (
          <View style={styles.pill}>
            <Icon icon={Timer} color="accent" size={16} />
            {!hasLargeText && (
              <Text
                variant="footnote"
                weight="semibold"
                color="accent"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatShortTtl(ttlSeconds)}
              </Text>
            )}
          </View>
        )}
      </Pressable>
      <ConversationTtlSheet {...ttlSheet} />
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
