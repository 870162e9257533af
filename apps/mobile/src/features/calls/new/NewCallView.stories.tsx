import { ignoreEvent, type Story } from '../../../ui/story';
import { CONTACTS, MAYA } from '../../conversations/conversation.fixtures';
import { NewCallView, type NewCallViewProps } from './NewCallView';

const PROPS: NewCallViewProps = {
  contacts: CONTACTS,
  hasFailed: false,
  query: '',
  pendingUserId: null,
  onChangeQuery: ignoreEvent,
  onCall: ignoreEvent,
  onAddContact: ignoreEvent,
  onRetry: ignoreEvent,
  onBack: ignoreEvent,
};

export const Contacts: Story = () => <NewCallView {...PROPS} />;
export const Starting: Story = () => <NewCallView {...PROPS} pendingUserId={MAYA.id} />;
export const Loading: Story = () => <NewCallView {...PROPS} contacts={undefined} />;
export const Empty: Story = () => <NewCallView {...PROPS} contacts={[]} />;
export const NoMatch: Story = () => <NewCallView {...PROPS} query="Zoe" />;
export const Failed: Story = () => <NewCallView {...PROPS} hasFailed />;
