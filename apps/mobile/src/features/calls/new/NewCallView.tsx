import type { Contact } from '@all-one/protocol';
import Hash from 'lucide-react-native/icons/hash';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { EmptyState } from '../../../ui/EmptyState';
import { FilteredList } from '../../../ui/FilteredList';
import { Icon } from '../../../ui/Icon';
import { NoResults } from '../../../ui/NoResults';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { Spinner } from '../../../ui/Spinner';
import { StackHeader } from '../../../ui/StackHeader';
import { ContactRow } from '../../contacts/ContactRow';
import { filterContacts } from '../../contacts/filter-contacts';

export interface NewCallViewProps {
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  hasFailed: boolean;
  query: string;
  pendingUserId: string | null;
  onChangeQuery: (query: string) => void;
  onCall: (userId: string) => void;
  onAddContact: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function NewCallView(props: NewCallViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="New call" onBack={props.onBack} />
      {props.contacts?.length !== 0 && (
        <SearchBar label="Name or number" query={props.query} onChangeQuery={props.onChangeQuery} />
      )}
      <Content {...props} />
    </Screen>
  );
}

function Content(props: NewCallViewProps): ReactElement {
  const { contacts, hasFailed, query, pendingUserId, onCall, onAddContact, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your contacts" onRetry={onRetry} />;
  if (!contacts) return <PersonListSkeleton />;
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        satelliteIcons={[Hash, QrCode, Phone]}
        title="No contacts yet"
        description="Add a friend by their number or QR code, then call them for free."
      >
        <Button label="Add contact" icon={UserRoundPlus} onPress={onAddContact} />
      </EmptyState>
    );
  }

  const matchingContacts = filterContacts(contacts, query);
  if (matchingContacts.length === 0)
    return <NoResults description="No contact has that name or number." />;
  return (
    <FilteredList
      query={query}
      data={matchingContacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          trailing={item.id === pendingUserId ? <Spinner /> : <Icon icon={Phone} color="accent" />}
          onPress={() => onCall(item.id)}
        />
      )}
    />
  );
}
