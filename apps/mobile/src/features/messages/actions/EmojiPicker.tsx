import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// Inside a sheet, Android scrolls only the lists of the gesture handler.
import { FlatList } from 'react-native-gesture-handler';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { DEFAULT_EMOJI_CATEGORY, listCategoryEmojis, searchEmojis } from './emoji-catalog';
import { EmojiButton } from './EmojiButton';
import { EmojiCategoryTabs } from './EmojiCategoryTabs';

const ROW_COUNT = 5;

interface EmojiPickerProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
}

/** The grid scrolls sideways, as on a keyboard, so that dragging down still closes the sheet. */
export function EmojiPicker({ selectedEmoji, onSelect }: EmojiPickerProps): ReactElement {
  const listRef = useRef<FlatList<string[]>>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(DEFAULT_EMOJI_CATEGORY);
  const [gridWidth, setGridWidth] = useState(SIZES.touchTarget);
  const columnWidth = getColumnWidth(gridWidth);
  const isSearching = query.trim() !== '';
  const emojis = isSearching ? searchEmojis(query) : listCategoryEmojis(category);

  function selectCategory(selectedCategory: string): void {
    setQuery('');
    setCategory(selectedCategory);
  }

  return (
    <View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)} style={styles.picker}>
      <View style={styles.search}>
        <SearchField label="Search emoji" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        key={`${category}:${query}`}
        ref={listRef}
        horizontal
        snapToInterval={columnWidth}
        data={splitIntoColumns(emojis)}
        renderItem={({ item: column }) => (
          <View style={[styles.column, { width: columnWidth }]}>
            {column.map((emoji) => (
              <EmojiButton
                key={emoji}
                emoji={emoji}
                isSelected={emoji === selectedEmoji}
                onSelect={onSelect}
              />
            ))}
          </View>
        )}
        ListEmptyComponent={<Text color="secondaryText">No emoji found</Text>}
        keyboardShouldPersistTaps="handled"
        // No partial column shows that the grid scrolls.
        onContentSizeChange={() => listRef.current?.flashScrollIndicators()}
        contentContainerStyle={[styles.grid, emojis.length === 0 && styles.emptyGrid]}
      />
      <EmojiCategoryTabs
        selectedCategory={isSearching ? null : category}
        onSelect={selectCategory}
      />
    </View>
  );
}

/** Stretches the columns so that a whole number of them fills `gridWidth`. */
function getColumnWidth(gridWidth: number): number {
  return gridWidth / Math.max(1, Math.floor(gridWidth / SIZES.touchTarget));
}

function splitIntoColumns(emojis: string[]): string[][] {
  return Array.from({ length: Math.ceil(emojis.length / ROW_COUNT) }, (_, index) =>
    emojis.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
  search: { paddingHorizontal: 10 },
  grid: { height: ROW_COUNT * SIZES.touchTarget },
  column: { alignItems: 'center' },
  emptyGrid: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
