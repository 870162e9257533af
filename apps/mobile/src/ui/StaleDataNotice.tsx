import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { InlineError } from './InlineError';
import { SIZES } from './theme';

/** Reports a failed refresh above the data of the last successful one. */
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
