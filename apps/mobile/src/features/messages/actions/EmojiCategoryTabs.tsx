import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { SIZES } from '../../../ui/theme';

export const DEFAULT_EMOJI_CATEGORY = 'Smileys & Emotion';

/** Restores the height that a tab loses when it shrinks to fit a narrow phone. */
const HIT_SLOP = { top: 6, bottom: 6 };

const CATEGORY_ICONS: Record<string, LucideIcon> = {
  [DEFAULT_EMOJI_CATEGORY]: Smile,
  'People & Body': Hand,
  'Animals & Nature': PawPrint,
  'Food & Drink': Utensils,
  'Travel & Places': Plane,
  Activities: Volleyball,
  Objects: Lightbulb,
  Symbols: Heart,
  Flags: Flag,
};

interface EmojiCategoryTabsProps {
  selectedCategory: string | null;
  onSelect: (category: string) => void;
}

export function EmojiCategoryTabs({
  selectedCategory,
  onSelect,
}: EmojiCategoryTabsProps): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(CATEGORY_ICONS).map(([category, icon]) => {
        const isSelected = category === selectedCategory;
        return (
          <IconButton
            key={category}
            role="tab"
            aria-selected={isSelected}
            icon={icon}
            label={category}
            variant={isSelected ? 'tinted' : 'plain'}
            color={isSelected ? 'accent' : 'secondaryText'}
            onPress={() => onSelect(category)}
            hitSlop={HIT_SLOP}
            style={styles.tab}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignItems: 'center', height: SIZES.touchTarget },
  tab: { flex: 1, width: 'auto', height: 'auto', aspectRatio: 1 },
});
