import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  CONTACTS,
  FAMILY,
  MAYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { NewCallView, type NewCallViewProps } from './NewCallView';

const PROPS: NewCallViewProps = {
  contacts: CONTACTS,
  groups: [FAMILY, TRAIL_CREW],
  currentUserId: ALEX.id,
  hasFailed: false,
  query: '',
  pendingUserId: null,
  onChangeQuery: ignoreEvent,
  onCallUser: ignoreEvent,
  onCallGroup: ignoreEvent,
  onAddContact: ignoreEvent,
  onRetry: ignoreEvent,
  onBack: ignoreEvent,
};

export const ContactsAndGroups: Story = () => <NewCallView {...PROPS} />;
export const Starting: Story = () => <NewCallView {...PROPS} pendingUserId={MAYA.id} />;
export const Loading: Story = () => <NewCallView {...PROPS} contacts={undefined} />;
export const Empty: Story = () => <NewCallView {...PROPS} contacts={[]} groups={[]} />;
export const NoMatch: Story = () => <NewCallView {...PROPS} query="Zoe" />;
export const Failed: Story = () => <NewCallView {...PROPS} contacts={undefined} hasFailed />;
