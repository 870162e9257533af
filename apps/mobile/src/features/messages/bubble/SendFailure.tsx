import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFailureMessage, type MessageOverrides } from '../../../session/error-messages';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useMessageContext, type MessageProps } from '../message-context';

const FAILURE_MESSAGES: MessageOverrides = {
  forbidden: "You can't send messages to this chat.",
};

export function SendFailure({ message }: MessageProps): ReactElement | null {
  const { onAction } = useMessageContext();
  if (message.failureCode === null) return null;
  return (
    <View style={styles.failure}>
      <Text variant="footnote" color="danger" align="right" style={styles.reason}>
        {getFailureMessage(message.failureCode, FAILURE_MESSAGES)}
      </Text>
      <Button label="Retry" variant="plain" isCompact onPress={() => onAction('retry', message)} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -10,
    marginBottom: -4,
  },
  reason: { flexShrink: 1 },
});
