import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../../../ui/Button';
import { CacheErrorState } from '../../../../ui/CacheErrorState';
import { CheckboxMark } from '../../../../ui/CheckboxMark';
import { EmptyState } from '../../../../ui/EmptyState';
import { FilteredList } from '../../../../ui/FilteredList';
import { NoResults } from '../../../../ui/NoResults';
import { PersonListSkeleton } from '../../../../ui/PersonListSkeleton';
import { ContactRow } from '../../../contacts/ContactRow';
import { filterContacts } from '../../../contacts/filter-contacts';
import type { MemberPicker } from './use-member-picker';

export function CandidateList({ picker }: { picker: MemberPicker }): ReactElement {
  const { candidates, selectedContacts, query, hasFailed, onRetry } = picker;
  if (hasFailed) return <CacheErrorState title="Couldn't load your contacts" onRetry={onRetry} />;
  if (!candidates) return <PersonListSkeleton />;
  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        satelliteIcons={[Hash, QrCode, MessageCircle]}
        title="No one to add"
        description="Members come from your contacts. Add someone by their number first."
      >
        <Button label="Add by number" icon={UserRoundPlus} onPress={picker.onAddContact} />
      </EmptyState>
    );
  }

  const matchingContacts = filterContacts(candidates, query);
  if (matchingContacts.length === 0) {
    return <NoResults description="No contact matches. Try another name." />;
  }
  return (
    <FilteredList
      query={query}
      data={matchingContacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          role="checkbox"
          aria-checked={selectedContacts.includes(item)}
          trailing={<CheckboxMark isSelected={selectedContacts.includes(item)} />}
          onPress={() => picker.onToggleContact(item.id)}
        />
      )}
    />
  );
}
