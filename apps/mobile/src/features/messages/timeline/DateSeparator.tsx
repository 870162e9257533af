import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionTitle } from '../../../ui/SectionTitle';

export function DateSeparator({ text }: { text: string }): ReactElement {
  return <SectionTitle style={styles.separator}>{text}</SectionTitle>;
}

const styles = StyleSheet.create({
  separator: { paddingTop: 10, paddingBottom: 12, textAlign: 'center' },
});
