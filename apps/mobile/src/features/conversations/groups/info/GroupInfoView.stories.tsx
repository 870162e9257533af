import { MAX_GROUP_MEMBERS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../../ui/story';
import { OPEN_DIALOG } from '../../../contacts/contact.fixtures';
import {
  ALEX,
  BOOK_CLUB,
  createGroup,
  createMember,
  createProfile,
  MAYA,
  OMAR,
  TRAIL_CREW,
} from '../../conversation.fixtures';
import { LeaveGroupDialog } from '../LeaveGroupDialog';
import { GroupInfoView, type GroupInfoViewProps } from './GroupInfoView';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberDialog } from './RemoveMemberDialog';

const FULL_GROUP = createGroup(90, 'Linden Street neighbours, allotment society and friends', [
  ALEX,
  ...Array.from({ length: MAX_GROUP_MEMBERS - 1 }, (_, index) =>
    createProfile(100 + index, `Neighbour ${index + 1}`),
  ),
]);

function Example(props: Partial<GroupInfoViewProps>): ReactElement {
  return (
    <GroupInfoView
      conversation={TRAIL_CREW}
      currentUserId={ALEX.id}
      onlineUserIds={[MAYA.id, OMAR.id]}
      pendingUserId={null}
      backgroundListening={{ isOn: true, onChange: ignoreEvent }}
      sipSummary="7305 4418"
      onOpenConversation={ignoreEvent}
      onCall={ignoreEvent}
      onOpenSipSettings={ignoreEvent}
      onChangeTtl={ignoreEvent}
      onChangeMembership={ignoreEvent}
      onAddMembers={ignoreEvent}
      onSelectMember={ignoreEvent}
      onEdit={ignoreEvent}
      onLeave={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const AsOwner: Story = () => <Example />;

export const AsMember: Story = () => (
  <Example conversation={{ ...BOOK_CLUB, isMuted: true, defaultTtlSeconds: 604_800 }} />
);

export const Full: Story = () => <Example conversation={FULL_GROUP} />;

export const MemberSelected: Story = () => (
  <>
    <Example />
    <MemberSheet
      isOpen
      member={createMember(MAYA)}
      onViewProfile={ignoreEvent}
      onMessage={ignoreEvent}
      onCall={ignoreEvent}
      onRemove={ignoreEvent}
      onClose={ignoreEvent}
    />
  </>
);

export const RemovingMember: Story = () => (
  <>
    <Example />
    <RemoveMemberDialog {...OPEN_DIALOG} member={createMember(MAYA)} />
  </>
);

export const Leaving: Story = () => (
  <>
    <Example />
    <LeaveGroupDialog {...OPEN_DIALOG} conversation={TRAIL_CREW} currentUserId={ALEX.id} />
  </>
);
