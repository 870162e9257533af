import type { CurrentUser } from '@all-one/protocol';
import Copy from 'lucide-react-native/icons/copy';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatServerAddress } from '../../../session/server-address';
import { ActionTile, ActionTileRow } from '../../../ui/ActionTile';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { Text } from '../../../ui/Text';
import { formatContactLink } from '../contact-link';
import { ContactCodeCard } from './ContactCodeCard';

interface ContactCodeViewProps {
  user: CurrentUser;
  serverUrl: string;
  onShareLink: (linkUrl: string) => void;
  onCopyPhoneNumber: () => void;
  onScanCode: () => void;
  onBack: () => void;
}

export function ContactCodeView({
  user,
  serverUrl,
  onShareLink,
  onCopyPhoneNumber,
  onScanCode,
  onBack,
}: ContactCodeViewProps): ReactElement {
  const linkUrl = formatContactLink({ phoneNumber: user.phoneNumber, serverUrl });
  return (
    <Screen variant="grouped">
      <StackHeader title="My QR code" onBack={onBack} />
      <FormScrollView>
        <View style={styles.code}>
          <ContactCodeCard user={user} linkUrl={linkUrl} />
          <Text variant="subhead" color="secondaryText" align="center" style={styles.caption}>
            Anyone on {formatServerAddress(serverUrl)} can scan this code to message you.
          </Text>
        </View>
        <ActionTileRow>
          <ActionTile
            label="Share link"
            icon={Share}
            variant="filled"
            onPress={() => onShareLink(linkUrl)}
          />
          <ActionTile
            label="Copy"
            aria-label="Copy number"
            icon={Copy}
            onPress={onCopyPhoneNumber}
          />
          <ActionTile
            label="Scan"
            aria-label="Scan a QR code"
            icon={ScanLine}
            onPress={onScanCode}
          />
        </ActionTileRow>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  caption: { alignSelf: 'center', maxWidth: 288 },
});
