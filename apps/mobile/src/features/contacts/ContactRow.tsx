import type { Contact } from '@all-one/protocol';
import type { ReactElement, ReactNode } from 'react';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../ui/PersonRow';
import type { RowContainerProps } from '../../ui/RowContainer';
import { getDisplayName } from '../users/display-name';
import { formatPhoneNumber } from '../users/phone-number';
import { UserAvatar } from '../users/UserAvatar';

interface ContactRowProps extends Omit<RowContainerProps, 'children'> {
  contact: Contact;
  trailing?: ReactNode;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactElement {
  return (
    <PersonRow
      {...rowProps}
      aria-label={getDisplayName(contact)}
      avatar={<UserAvatar profile={contact} size={PERSON_ROW_AVATAR_SIZE} />}
      title={getDisplayName(contact)}
      subtitle={contact.phoneNumber ? formatPhoneNumber(contact.phoneNumber) : contact.bio}
    />
  );
}
