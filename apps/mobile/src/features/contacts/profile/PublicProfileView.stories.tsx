import type { Profile } from '@all-one/protocol';
import type { ReactElement, ReactNode } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import {
  LONG_NAME_PROFILE,
  createDirectConversation,
  MAYA,
  OMAR,
  SAM,
} from '../../conversations/conversation.fixtures';
import { ConversationSettingsSection } from '../../conversations/settings/ConversationSettingsSection';
import { MAYA_CONTACT, OFFLINE_MESSAGE } from '../contact.fixtures';
import type { Relationship } from './cached-user-query';
import { PublicProfileView } from './PublicProfileView';
import type { ProfileActions } from './use-profile-actions';
import type { PublicProfileState } from './use-public-profile';

const ACTIONS: ProfileActions = {
  isOpeningConversation: false,
  isStartingCall: false,
  isAddingContact: false,
  isUnblocking: false,
  onOpenConversation: ignoreEvent,
  onCall: ignoreEvent,
  onAddContact: ignoreEvent,
  onRemoveContact: ignoreEvent,
  onCopyPhoneNumber: ignoreEvent,
  onBlock: ignoreEvent,
  onUnblock: ignoreEvent,
  onReport: ignoreEvent,
};

function createState(profile: Profile, overrides?: Partial<Relationship>): PublicProfileState {
  const relationship = { contact: null, isBlocked: false, directConversation: null, ...overrides };
  return { status: 'loaded', profile, relationship };
}

function Example(props: {
  state: PublicProfileState;
  distanceKm?: number;
  conversationSettings?: ReactNode;
}): ReactElement {
  return <PublicProfileView {...props} actions={ACTIONS} onBack={ignoreEvent} />;
}

export const Contact: Story = () => (
  <Example
    state={createState(MAYA, { contact: MAYA_CONTACT })}
    conversationSettings={
      <ConversationSettingsSection
        conversation={createDirectConversation(MAYA, { isPinned: true })}
        backgroundListening={{ isOn: false, onChange: ignoreEvent }}
        onChangeTtl={ignoreEvent}
        onChangeMembership={ignoreEvent}
      />
    }
  />
);

export const NonContact: Story = () => <Example state={createState(OMAR)} />;

export const FromNearby: Story = () => <Example state={createState(OMAR)} distanceKm={4} />;

export const Blocked: Story = () => <Example state={createState(SAM, { isBlocked: true })} />;

export const LongText: Story = () => (
  <Example state={createState({ ...LONG_NAME_PROFILE, bio: 'שלום Bob 123! '.repeat(11) })} />
);

export const Deleted: Story = () => (
  <Example state={createState({ ...SAM, displayName: null, isDeleted: true })} />
);

export const Loading: Story = () => <Example state={{ status: 'loading' }} />;

export const Offline: Story = () => (
  <Example state={{ status: 'failed', error: OFFLINE_MESSAGE, onRetry: ignoreEvent }} />
);
