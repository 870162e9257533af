import type { SipEndpointDetail } from '@all-one/protocol';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconNote } from '../../../ui/IconNote';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SIZES } from '../../../ui/theme';
import { CopyRow } from '../CopyRow';

export interface CredentialSectionProps {
  endpoint: SipEndpointDetail;
  /** Given only after a creation or a reset. */
  password?: string;
  onResetPassword: () => void;
}

export function CredentialSection({
  endpoint: { sipDomain, sipUsername },
  password,
  onResetPassword,
}: CredentialSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Section title="Sign-in details">
        {sipDomain !== null && <CopyRow label="Server" value={sipDomain} />}
        <CopyRow label="Username" value={sipUsername} />
        {password === undefined ? (
          <ListRow title="Reset password" icon={KeyRound} tone="accent" onPress={onResetPassword} />
        ) : (
          <CopyRow label="Password" value={password} />
        )}
      </Section>
      {password !== undefined && (
        <View style={styles.note}>
          <IconNote icon={EyeOff} text="Copy the password now. It's shown only once." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  note: { paddingHorizontal: SIZES.screenMargin },
});
