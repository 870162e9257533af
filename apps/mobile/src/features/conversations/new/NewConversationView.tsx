import type { Contact } from '@all-one/protocol';
import QrCode from 'lucide-react-native/icons/qr-code';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { FilteredList } from '../../../ui/FilteredList';
import { ListHeading } from '../../../ui/ListHeading';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { Spinner } from '../../../ui/Spinner';
import { StackHeader } from '../../../ui/StackHeader';
import { ContactRow } from '../../contacts/ContactRow';
import { filterContacts } from '../../contacts/filter-contacts';
import { NewConversationOptions, type NewConversationOptionsProps } from './NewConversationOptions';
import { NoMatchingContact, type NoMatchingContactProps } from './NoMatchingContact';
import { PromptCard } from './PromptCard';

export interface NewConversationViewProps
  extends NewConversationOptionsProps, NoMatchingContactProps {
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  hasFailed: boolean;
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

function NoContactsCard({ onShareNumber }: { onShareNumber: () => void }): ReactElement {
  return (
    <PromptCard
      icon={UsersRound}
      title="No contacts yet"
      description="Add a friend by their number or QR code, or send them yours."
    >
      <Button label="Share my number" variant="tinted" icon={QrCode} onPress={onShareNumber} />
    </PromptCard>
  );
}
