import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { InlineError } from '../../../ui/InlineError';
import { ListRow } from '../../../ui/ListRow';
import { Spinner } from '../../../ui/Spinner';
import type { ContactCodeScan } from './use-contact-code-scan';

export function ScanStatus({ isAdding, error, onScanAgain }: ContactCodeScan): ReactElement {
  if (error !== undefined) {
    return (
      <Card style={styles.errorCard}>
        <InlineError message={error} />
        <Button label="Scan again" isCompact onPress={onScanAgain} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ListRow
        title={isAdding ? 'Code found' : 'Point the camera at their code'}
        subtitle={isAdding ? 'Adding contact…' : "It's beside their name in Settings."}
        icon={ScanLine}
        iconGradient="teal"
        trailing={isAdding && <Spinner />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  errorCard: { gap: 12, padding: 14 },
});
