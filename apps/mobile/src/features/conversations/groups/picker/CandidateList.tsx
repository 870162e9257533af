import type { ReactElement } from 'react';
import { CheckboxMark } from '../../../../ui/CheckboxMark';
import { ContactPickerList } from '../../../contacts/ContactPickerList';
import { ContactRow } from '../../../contacts/ContactRow';
import type { MemberPicker } from './use-member-picker';

export function CandidateList({ picker }: { picker: MemberPicker }): ReactElement {
  const { candidates, selectedContacts, onToggleContact } = picker;
  return (
    <ContactPickerList
      {...picker}
      contacts={candidates}
      emptyTitle="No one to add"
      emptyDescription="Members come from your contacts. Add someone by their number first."
      renderContact={(contact) => (
        <ContactRow
          contact={contact}
          role="checkbox"
          aria-checked={selectedContacts.includes(contact)}
          trailing={<CheckboxMark isSelected={selectedContacts.includes(contact)} />}
          onPress={() => onToggleContact(contact.id)}
        />
      )}
    />
  );
}
