import type { CircleMember, Contact } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { StackHeader } from '../../../ui/StackHeader';
import { ContactPickerList } from '../../contacts/ContactPickerList';
import { ContactRow } from '../../contacts/ContactRow';
import { getDisplayName } from '../../users/display-name';
import { InviteCodeCard, type InviteCodeCardProps } from './InviteCodeCard';

export interface CircleInviteViewProps {
  members: CircleMember[];
  inviteCode: InviteCodeCardProps;
  /** Undefined while loading. */
  contacts: Contact[] | undefined;
  hasFailed: boolean;
  query: string;
  pendingUserIds: string[];
  onChangeQuery: (query: string) => void;
  onInvite: (userId: string) => void;
  onAddContact: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function CircleInviteView(props: CircleInviteViewProps): ReactElement {
  const { contacts, query, onChangeQuery } = props;
  return (
    <Screen>
      <StackHeader title="Invite people" onBack={props.onBack} />
      {/* The keyboard leaves no room for both the code and the results. */}
      {query === '' && <InviteCodeCard {...props.inviteCode} />}
      {contacts?.length !== 0 && (
        <SearchBar label="Search contacts" query={query} onChangeQuery={onChangeQuery} />
      )}
      <ContactPickerList
        {...props}
        emptyTitle="No contacts yet"
        emptyDescription="Share the code above, or add a contact and invite them here."
        renderContact={(contact) => (
          <ContactRow contact={contact} trailing={<InviteControl {...props} contact={contact} />} />
        )}
      />
    </Screen>
  );
}

function InviteControl({
  contact,
  members,
  pendingUserIds,
  onInvite,
}: CircleInviteViewProps & { contact: Contact }): ReactElement {
  const status = members.find((member) => member.id === contact.id)?.status;
  if (status === 'invited') return <Badge text="Invited" tone="accent" />;
  if (status) return <Badge text="Member" tone="neutral" />;
  return (
    <Button
      label="Invite"
      aria-label={`Invite ${getDisplayName(contact)}`}
      variant="tinted"
      isCompact
      isLoading={pendingUserIds.includes(contact.id)}
      onPress={() => onInvite(contact.id)}
    />
  );
}
