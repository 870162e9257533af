import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionTitle } from './SectionTitle';

export function ListHeading({ title }: { title: string }): ReactElement {
  return <SectionTitle style={styles.heading}>{title}</SectionTitle>;
}

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: 4 },
});
