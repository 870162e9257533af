import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { InlineError } from '../../ui/InlineError';
import { SIZES } from '../../ui/theme';

export function StaleDataNotice({ error }: { error: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <InlineError message={`This may be out of date. ${error}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SIZES.screenMargin },
});
