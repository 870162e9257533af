import type { Contact } from '@all-one/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { Spinner } from '../../../ui/Spinner';
import { StackHeader } from '../../../ui/StackHeader';
import { ContactPickerList } from '../../contacts/ContactPickerList';
import { ContactRow } from '../../contacts/ContactRow';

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
      <ContactPickerList
        {...props}
        emptyTitle="No contacts yet"
        emptyDescription="Add a friend by their number or QR code, then call them for free."
        renderContact={(contact) => (
          <ContactRow
            contact={contact}
            trailing={
              contact.id === props.pendingUserId ? (
                <Spinner />
              ) : (
                <Icon icon={Phone} color="accent" />
              )
            }
            onPress={() => props.onCall(contact.id)}
          />
        )}
      />
    </Screen>
  );
}
