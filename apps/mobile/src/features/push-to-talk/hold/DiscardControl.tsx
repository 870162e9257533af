import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../../ui/theme';
import { useIsNarrow } from '../use-is-narrow';
import type { TalkControl } from './talk-control';

const HIT_SLOP = 13;

/** Says how to discard. It is also a button, for a hold that has no finger to slide. */
export function DiscardControl({ mode, onEnd }: Pick<TalkControl, 'mode' | 'onEnd'>): ReactElement {
  const isNarrow = useIsNarrow();
  const isToggled = mode === 'toggle';
  const color = isToggled ? 'danger' : 'secondaryText';
  return (
    <Pressable
      aria-label="Discard recording"
      hitSlop={HIT_SLOP}
      onPress={() => onEnd('discarded')}
      style={styles.control}
    >
      <Icon icon={isToggled ? X : ChevronLeft} color={color} size={15} />
      <Text
        variant="footnote"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {isToggled ? 'Discard' : 'Slide to discard'}
        {!isNarrow && ' the recording'}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 2 },
});
