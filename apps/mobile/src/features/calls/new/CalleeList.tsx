import { matchesSearchQuery } from '@all-one/client';
import type { Contact, Conversation } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { FilteredList } from '../../../ui/FilteredList';
import { Icon } from '../../../ui/Icon';
import { ListHeading } from '../../../ui/ListHeading';
import { Spinner } from '../../../ui/Spinner';
import { ContactPickerList } from '../../contacts/ContactPickerList';
import { ContactRow } from '../../contacts/ContactRow';
import { filterContacts } from '../../contacts/filter-contacts';
import { ConversationNameRow } from '../../conversations/ConversationNameRow';

const CALL_ICON = <Icon icon={Phone} color="accent" />;

export interface CalleeListProps {
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  groups: Conversation[];
  currentUserId: string;
  hasFailed: boolean;
  query: string;
  pendingUserId: string | null;
  onCallUser: (userId: string) => void;
  onCallGroup: (conversationId: string) => void;
  onAddContact: () => void;
  onRetry: () => void;
}

/** The contacts and then the groups that match `query`. */
export function CalleeList(props: CalleeListProps): ReactElement {
  const { contacts, query } = props;
  const groups = props.groups.filter(({ title }) => matchesSearchQuery(title ?? '', query));

  function renderContact(contact: Contact): ReactElement {
    return (
      <ContactRow
        contact={contact}
        trailing={contact.id === props.pendingUserId ? <Spinner /> : CALL_ICON}
        onPress={() => props.onCallUser(contact.id)}
      />
    );
  }

  function renderGroup(group: Conversation): ReactElement {
    return (
      <>
        {group === groups[0] && <ListHeading title="Groups" />}
        <ConversationNameRow
          conversation={group}
          currentUserId={props.currentUserId}
          trailing={CALL_ICON}
          onPress={() => props.onCallGroup(group.id)}
        />
      </>
    );
  }

  if (!contacts || groups.length === 0) {
    return (
      <ContactPickerList
        {...props}
        emptyTitle="No contacts yet"
        emptyDescription="Add a friend by their number or QR code, then call them for free."
        renderContact={renderContact}
      />
    );
  }
  return (
    <FilteredList
      query={query}
      data={[...filterContacts(contacts, query), ...groups]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => ('members' in item ? renderGroup(item) : renderContact(item))}
    />
  );
}
