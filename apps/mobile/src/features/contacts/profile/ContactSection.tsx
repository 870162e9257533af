import type { Contact } from '@all-one/protocol';
import Copy from 'lucide-react-native/icons/copy';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Spinner } from '../../../ui/Spinner';
import { formatPhoneNumber } from '../../users/phone-number';
import type { ProfileActions } from './use-profile-actions';

interface ContactSectionProps {
  contact: Contact | null;
  isNumberHidden: boolean;
  actions: ProfileActions;
}

/** A contact's number if it is known, or the action that adds a user who is not a contact. */
export function ContactSection({
  contact,
  isNumberHidden,
  actions,
}: ContactSectionProps): ReactElement | null {
  if (!contact) {
    return (
      <Section>
        <ListRow
          title="Add to contacts"
          icon={UserRoundPlus}
          tone="accent"
          trailing={actions.isAddingContact && <Spinner />}
          onPress={actions.onAddContact}
        />
      </Section>
    );
  }

  const { phoneNumber } = contact;
  if (phoneNumber === null || isNumberHidden) return null;
  return (
    <Section>
      <ListRow
        title={formatPhoneNumber(phoneNumber)}
        subtitle="All One number"
        aria-label={`Copy number, ${formatPhoneNumber(phoneNumber)}`}
        trailing={<Icon icon={Copy} color="accent" size={20} />}
        onPress={() => actions.onCopyPhoneNumber(phoneNumber)}
      />
    </Section>
  );
}
