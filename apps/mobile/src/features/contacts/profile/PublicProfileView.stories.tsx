import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  BOOK_CLUB,
  createDirectConversation,
  FAMILY,
  LONG_NAME_PROFILE,
  MAYA,
  OMAR,
  SAM,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { ConversationSettingsSection } from '../../conversations/info/ConversationSettingsSection';
import { BlockDialogView } from '../BlockDialogView';
import { MAYA_CONTACT, OFFLINE_MESSAGE, OPEN_DIALOG } from '../contact.fixtures';
import { ReportSheetView } from '../ReportSheetView';
import { useReportForm } from '../use-report-form';
import type { Relationship } from './cached-user-query';
import { PublicProfileView, type PublicProfileViewProps } from './PublicProfileView';
import { RemoveContactDialog } from './RemoveContactDialog';
import type { ProfileActions } from './use-profile-actions';
import type { PublicProfileState } from './use-public-profile';

const MAYA_CONVERSATION = createDirectConversation(MAYA, { isPinned: true });

const ACTIONS: ProfileActions = {
  isOpeningConversation: false,
  isStartingCall: false,
  isAddingContact: false,
  isUnblocking: false,
  onOpenConversation: ignoreEvent,
  onCall: ignoreEvent,
  onChangeMuted: ignoreEvent,
  onOpenGroup: ignoreEvent,
  onAddContact: ignoreEvent,
  onRemoveContact: ignoreEvent,
  onCopyPhoneNumber: ignoreEvent,
  onBlock: ignoreEvent,
  onUnblock: ignoreEvent,
  onReport: ignoreEvent,
};

function createState(profile: Profile, overrides?: Partial<Relationship>): PublicProfileState {
  const relationship = {
    contact: null,
    isBlocked: false,
    directConversation: null,
    commonGroups: [],
    ...overrides,
  };
  return { status: 'loaded', profile, relationship };
}

function Example(props: Partial<PublicProfileViewProps>): ReactElement {
  return (
    <PublicProfileView
      state={createState(SAM)}
      currentUserId={ALEX.id}
      actions={ACTIONS}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

function ExampleReport({ error }: { error?: string }): ReactElement {
  const { control } = useReportForm();
  return (
    <>
      <Example />
      <ReportSheetView
        isOpen
        profile={SAM}
        control={control}
        isSending={false}
        error={error}
        onSend={ignoreEvent}
        onClose={ignoreEvent}
      />
    </>
  );
}

export const Contact: Story = () => (
  <Example
    state={createState(MAYA, {
      contact: MAYA_CONTACT,
      directConversation: MAYA_CONVERSATION,
      commonGroups: [TRAIL_CREW],
    })}
    conversationSettings={
      <ConversationSettingsSection
        conversation={MAYA_CONVERSATION}
        backgroundListening={{ isOn: false, onChange: ignoreEvent }}
        onChangeTtl={ignoreEvent}
        onChangeMembership={ignoreEvent}
      />
    }
  />
);

export const NonContact: Story = () => (
  <Example state={createState(OMAR, { commonGroups: [TRAIL_CREW] })} />
);

export const FromNearby: Story = () => <Example state={createState(OMAR)} distanceKm={4} />;

export const Blocked: Story = () => (
  <Example state={createState(SAM, { isBlocked: true, commonGroups: [FAMILY, BOOK_CLUB] })} />
);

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

export const Blocking: Story = () => (
  <>
    <Example />
    <BlockDialogView {...OPEN_DIALOG} profile={SAM} />
  </>
);

export const BlockFailed: Story = () => (
  <>
    <Example state={createState(LONG_NAME_PROFILE)} />
    <BlockDialogView {...OPEN_DIALOG} profile={LONG_NAME_PROFILE} error={OFFLINE_MESSAGE} />
  </>
);

export const RemovingContact: Story = () => (
  <>
    <Contact />
    <RemoveContactDialog {...OPEN_DIALOG} profile={MAYA} />
  </>
);

export const Reporting: Story = () => <ExampleReport />;

export const ReportFailed: Story = () => <ExampleReport error={OFFLINE_MESSAGE} />;
