import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { InlineError } from '../../../ui/InlineError';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import type { ContactCodeScan } from './use-contact-code-scan';

export function ScanStatus({ isAdding, error, onScanAgain }: ContactCodeScan): ReactElement {
  if (error !== undefined) {
    return (
      <View style={styles.status}>
        <InlineError message={error} />
        <Button label="Scan again" isCompact onPress={onScanAgain} />
      </View>
    );
  }
  if (isAdding) {
    return (
      <View style={styles.status}>
        <Spinner color="accent" />
        <Text variant="headline" align="center">
          Adding contact…
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <Text variant="headline" align="center">
        Point the camera at their code
      </Text>
      <Text variant="subhead" color="secondaryText" align="center">
        They'll find it beside their name in Settings.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // minHeight fits every status, so that the camera picture keeps its size.
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 108,
    paddingHorizontal: SIZES.screenMargin,
  },
});
