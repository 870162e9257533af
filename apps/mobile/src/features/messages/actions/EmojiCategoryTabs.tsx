import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// Inside a sheet, Android scrolls only the lists of the gesture handler.
import { ScrollView } from 'react-native-gesture-handler';
import { IconButton } from '../../../ui/IconButton';
import { DEFAULT_EMOJI_CATEGORY } from './emoji-catalog';

const CATEGORY_ICONS: Record<string, LucideIcon> = {
  [DEFAULT_EMOJI_CATEGORY]: Smile,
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
    <ScrollView
      role="tablist"
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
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
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, justifyContent: 'space-between' },
});
