import { PHONE_NUMBER_LENGTH, phoneNumberSchema, type Contact } from '@all-one/protocol';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { FilteredList } from '../../../ui/FilteredList';
import { ListHeading } from '../../../ui/ListHeading';
import { NoResults } from '../../../ui/NoResults';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { Spinner } from '../../../ui/Spinner';
import { StackHeader } from '../../../ui/StackHeader';
import { ContactRow } from '../../contacts/ContactRow';
import { filterContacts } from '../../contacts/filter-contacts';
import { formatPhoneNumber } from '../../users/phone-number';
import { NewConversationOptions, type NewConversationOptionsProps } from './NewConversationOptions';
import { NoContactsCard } from './NoContactsCard';

const NO_MATCH_DESCRIPTION = `No contact matches. To add someone new, type their ${PHONE_NUMBER_LENGTH}-digit number.`;

export interface NewConversationViewProps extends NewConversationOptionsProps {
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  hasFailed: boolean;
  query: string;
  pendingUserId: string | null;
  onChangeQuery: (query: string) => void;
  onOpenContact: (userId: string) => void;
  onShareNumber: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function NewConversationView(props: NewConversationViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="New chat" onBack={props.onBack} />
      <SearchBar label="Name or number" query={props.query} onChangeQuery={props.onChangeQuery} />
      <Content {...props} />
    </Screen>
  );
}

function Content(props: NewConversationViewProps): ReactElement {
  const { contacts, hasFailed, query, pendingUserId, onOpenContact, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your contacts" onRetry={onRetry} />;

  const isFiltering = query.trim() !== '';
  const matchingContacts = filterContacts(contacts ?? [], query);
  if (isFiltering && matchingContacts.length === 0) return <NoMatchingContact {...props} />;

  return (
    <FilteredList
      query={query}
      data={matchingContacts}
      keyExtractor={(contact) => contact.id}
      ListHeaderComponent={
        <>
          {!isFiltering && <NewConversationOptions {...props} />}
          <ListHeading title="Contacts" />
        </>
      }
      ListEmptyComponent={
        contacts ? <NoContactsCard onShareNumber={props.onShareNumber} /> : <PersonListSkeleton />
      }
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          trailing={item.id === pendingUserId && <Spinner />}
          onPress={() => onOpenContact(item.id)}
        />
      )}
    />
  );
}

function NoMatchingContact({ query, onAddContact }: NewConversationViewProps): ReactElement {
  const { data: phoneNumber } = phoneNumberSchema.safeParse(query);
  if (phoneNumber === undefined) return <NoResults description={NO_MATCH_DESCRIPTION} />;
  return (
    <ActionRow
      icon={UserRoundPlus}
      title={`Add ${formatPhoneNumber(phoneNumber)}`}
      onPress={() => onAddContact(phoneNumber)}
    />
  );
}
