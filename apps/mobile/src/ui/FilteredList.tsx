import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface FilteredListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  query: string;
}

/**
 * The list under a search field. It must be a direct child of Screen, because KeyboardAvoidingView
 * takes its offset in its parent as its position in the window.
 */
export function FilteredList<Item>({ query, ...listProps }: FilteredListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
