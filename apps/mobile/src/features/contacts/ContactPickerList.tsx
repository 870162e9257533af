import type { Contact } from '@all-one/protocol';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { CacheErrorState } from '../../ui/CacheErrorState';
import { EmptyState } from '../../ui/EmptyState';
import { FilteredList } from '../../ui/FilteredList';
import { NoResults } from '../../ui/NoResults';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { filterContacts } from './filter-contacts';

interface ContactPickerListProps {
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  hasFailed: boolean;
  query: string;
  emptyTitle: string;
  emptyDescription: string;
  renderContact: (contact: Contact) => ReactElement;
  onAddContact: () => void;
  onRetry: () => void;
}

/** The contacts that match `query`, or the reason why there are none. */
export function ContactPickerList(props: ContactPickerListProps): ReactElement {
  const { contacts, hasFailed, query, renderContact, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your contacts" onRetry={onRetry} />;
  if (!contacts) return <PersonListSkeleton />;
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        satelliteIcons={[Hash, QrCode, MessageCircle]}
        title={props.emptyTitle}
        description={props.emptyDescription}
      >
        <Button label="Add by number" icon={UserRoundPlus} onPress={props.onAddContact} />
      </EmptyState>
    );
  }

  const matchingContacts = filterContacts(contacts, query);
  const addContactRow = (
    <ActionRow icon={UserRoundPlus} title="Add by number" onPress={props.onAddContact} />
  );
  if (matchingContacts.length === 0) {
    return (
      <>
        {addContactRow}
        <NoResults description="No contact has that name or number." />
      </>
    );
  }
  return (
    <FilteredList
      query={query}
      data={matchingContacts}
      keyExtractor={(contact) => contact.id}
      ListHeaderComponent={addContactRow}
      renderItem={({ item }) => renderContact(item)}
    />
  );
}
