import type { FailureCode } from '@all-one/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';

interface HistoryStatusProps {
  hasOlder: boolean;
  failureCode: FailureCode | null;
  onRetry: () => void;
}

/** Has one height in every state, because the list does not compensate for its header's size. */
export function HistoryStatus({
  hasOlder,
  failureCode,
  onRetry,
}: HistoryStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      {hasOlder && failureCode === null && <Spinner />}
      {hasOlder && failureCode !== null && (
        <>
          <Text variant="footnote" color="secondaryText" style={styles.text}>
            {failureCode === 'network_error'
              ? 'Connect to see older messages.'
              : "Couldn't load older messages."}
          </Text>
          <Button label="Retry" variant="plain" isCompact onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.screenMargin,
  },
  text: { flexShrink: 1 },
});
