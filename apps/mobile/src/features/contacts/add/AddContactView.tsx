import { PHONE_NUMBER_LENGTH } from '@all-one/protocol';
import Hash from 'lucide-react-native/icons/hash';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { TextField } from '../../../ui/TextField';
import { formatPhoneNumber } from '../../users/phone-number';

export interface AddContactViewProps {
  text: string;
  ownPhoneNumber: string;
  addLabel: string;
  isAdding: boolean;
  error?: string;
  onChangeText: (text: string) => void;
  onAdd: () => void;
  onScanCode: () => void;
  onShowCode: () => void;
  onBack: () => void;
}

export function AddContactView({
  text,
  ownPhoneNumber,
  addLabel,
  isAdding,
  error,
  onChangeText,
  onAdd,
  onScanCode,
  onShowCode,
  onBack,
}: AddContactViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Add contact" onBack={onBack} />
      <FormScrollView>
        <View style={styles.form}>
          <TextField
            label="Their All One number"
            icon={Hash}
            variant="card"
            placeholder={`${PHONE_NUMBER_LENGTH} digits`}
            hint="They'll find it under their name in Settings."
            inputMode="numeric"
            autoComplete="off"
            autoFocus={text === ''}
            value={text}
            error={error}
            onChangeText={onChangeText}
            onSubmitEditing={onAdd}
          />
          <Button label={addLabel} isLoading={isAdding} onPress={onAdd} />
        </View>
        <Section title="Together in person?">
          <ListRow
            title="Scan their QR code"
            icon={ScanLine}
            iconGradient="teal"
            hasChevron
            onPress={onScanCode}
          />
          <ListRow
            title="My QR code"
            value={formatPhoneNumber(ownPhoneNumber)}
            icon={QrCode}
            iconGradient="violet"
            hasChevron
            onPress={onShowCode}
          />
        </Section>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingVertical: 8 },
});
