import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme';

export interface ResendButtonProps {
  remainingSeconds: number;
  isResending: boolean;
  onResend: () => void;
}

export function ResendButton({
  remainingSeconds,
  isResending,
  onResend,
}: ResendButtonProps): ReactElement {
  if (remainingSeconds === 0) {
    return (
      <Button label="Resend code" variant="plain" isLoading={isResending} onPress={onResend} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="subhead" color="secondaryText" align="center" isTabular>
        Resend code in {remainingSeconds} s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: SIZES.control },
});
