import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../../session/error-messages';
import { ignoreEvent, type Story } from '../../../../ui/story';
import { CONTACTS } from '../../conversation.fixtures';
import { MemberPickerView, type MemberPickerViewProps } from './MemberPickerView';
import type { MemberPicker } from './use-member-picker';

const ADD_MEMBERS_PROPS = { title: 'Add members', submitLabel: 'Add' };

interface ExampleProps extends Partial<MemberPicker> {
  viewProps?: Partial<MemberPickerViewProps>;
}

function Example({ viewProps, selectedContacts = [], ...overrides }: ExampleProps): ReactElement {
  const picker: MemberPicker = {
    candidates: CONTACTS,
    selectedContacts,
    memberCount: selectedContacts.length + 1,
    query: '',
    hasFailed: false,
    onChangeQuery: ignoreEvent,
    onToggleContact: ignoreEvent,
    onAddContact: ignoreEvent,
    onRetry: ignoreEvent,
    onBack: ignoreEvent,
    ...overrides,
  };
  return (
    <MemberPickerView
      title="New group"
      picker={picker}
      submitLabel="Next"
      onSubmit={ignoreEvent}
      {...viewProps}
    />
  );
}

export const NoneSelected: Story = () => <Example />;

export const Selected: Story = () => <Example selectedContacts={CONTACTS.slice(1, 4)} />;

export const NoResults: Story = () => <Example query="Zelda" />;

export const NoCandidates: Story = () => <Example candidates={[]} />;

export const Loading: Story = () => <Example candidates={undefined} />;

export const Failed: Story = () => <Example candidates={undefined} hasFailed />;

export const Adding: Story = () => (
  <Example selectedContacts={CONTACTS} viewProps={{ ...ADD_MEMBERS_PROPS, isSubmitting: true }} />
);

export const AddFailed: Story = () => (
  <Example
    selectedContacts={CONTACTS.slice(0, 1)}
    viewProps={{ ...ADD_MEMBERS_PROPS, error: getFailureMessage('network_error') }}
  />
);
