import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../ui/FormScrollView';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StackHeader } from '../../ui/StackHeader';
import { formatPhoneNumber } from './phone-number';
import { ProfileForm, type ProfileFormProps } from './ProfileForm';

interface ProfileViewProps {
  form: ProfileFormProps;
  phoneNumber: string;
  email: string;
  onCopyPhoneNumber: () => void;
  onBack: () => void;
}

export function ProfileView({
  form,
  phoneNumber,
  email,
  onCopyPhoneNumber,
  onBack,
}: ProfileViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Profile" onBack={onBack} />
      <FormScrollView>
        <ProfileForm {...form} saveLabel="Save" />
        <Section
          title="Account"
          footer="Friends add you by your number. Your email address is never shown to them."
        >
          <ListRow
            title={formatPhoneNumber(phoneNumber)}
            subtitle="Your number"
            aria-label={`Copy your number, ${formatPhoneNumber(phoneNumber)}`}
            trailing={<Icon icon={Copy} color="accent" size={20} />}
            onPress={onCopyPhoneNumber}
          />
          <ListRow title={email} subtitle="Email address" />
        </Section>
      </FormScrollView>
    </Screen>
  );
}
