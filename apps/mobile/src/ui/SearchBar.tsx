import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { SearchField } from './SearchField';
import { SIZES } from './theme';

interface SearchBarProps {
  label?: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onFocus?: () => void;
  /** Adds a Cancel button. */
  onCancel?: () => void;
}

/** The search field between a screen's header and its list. */
export function SearchBar({
  query,
  onChangeQuery,
  onCancel,
  ...fieldProps
}: SearchBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField {...fieldProps} value={query} onChangeText={onChangeQuery} />
      </View>
      {onCancel && (
        <Button label="Cancel" variant="plain" isCompact onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SIZES.screenMargin, paddingBottom: 6 },
  field: { flex: 1 },
  cancel: { marginEnd: -12 },
});
