import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { SIZES } from '../../../ui/theme';
import { formatPhoneNumber } from '../../users/phone-number';
import { DeletionEffects } from './DeletionEffects';

export interface DeleteAccountViewProps {
  phoneNumber: string;
  confirmationText: string;
  /** The user submitted a `confirmationText` that is not `phoneNumber`. */
  hasMismatch: boolean;
  isDeleting: boolean;
  error?: string;
  onChangeConfirmationText: (text: string) => void;
  onDelete: () => void;
  onBack: () => void;
}

export function DeleteAccountView({
  phoneNumber,
  confirmationText,
  hasMismatch,
  isDeleting,
  error,
  onChangeConfirmationText,
  onDelete,
  onBack,
}: DeleteAccountViewProps): ReactElement {
  const hint = `Your number is ${formatPhoneNumber(phoneNumber)}.`;
  return (
    <Screen variant="grouped">
      <StackHeader title="Delete account" onBack={onBack} />
      <FormScrollView>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            This can't be undone
          </Text>
          <Text variant="subhead" color="secondaryText">
            Here is what happens as soon as you confirm.
          </Text>
        </View>
        <DeletionEffects />
        <TextField
          label="Type your number to confirm"
          variant="card"
          inputMode="numeric"
          autoComplete="off"
          value={confirmationText}
          hint={hint}
          error={hasMismatch ? `That doesn't match. ${hint}` : error}
          onChangeText={onChangeConfirmationText}
        />
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={isDeleting}
          onPress={onDelete}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 8, paddingHorizontal: SIZES.screenMargin },
});
