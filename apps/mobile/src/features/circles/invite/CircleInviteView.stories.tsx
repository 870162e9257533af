import { INVITE_CODE_TTL_MS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { CONTACTS, OMAR, PRIYA } from '../../conversations/conversation.fixtures';
import { createCircleMember, FAMILY_CIRCLE } from '../circle.fixtures';
import { CircleInviteView, type CircleInviteViewProps } from './CircleInviteView';
import type { InviteCodeCardProps } from './InviteCodeCard';

const INVITE_CODE: InviteCodeCardProps = {
  code: 'KF7M-3XRA',
  remainingMs: INVITE_CODE_TTL_MS,
  isRenewing: false,
  onShare: ignoreEvent,
  onCopy: ignoreEvent,
  onRenew: ignoreEvent,
};

function Example(props: Partial<CircleInviteViewProps>): ReactElement {
  return (
    <CircleInviteView
      members={[...FAMILY_CIRCLE.members, createCircleMember(OMAR, { status: 'invited' })]}
      inviteCode={INVITE_CODE}
      contacts={CONTACTS}
      hasFailed={false}
      query=""
      pendingUserIds={[]}
      onChangeQuery={ignoreEvent}
      onInvite={ignoreEvent}
      onAddContact={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const WithContacts: Story = () => <Example />;

export const ExpiredCode: Story = () => (
  <Example inviteCode={{ ...INVITE_CODE, remainingMs: 0 }} pendingUserIds={[PRIYA.id]} />
);

export const NoContacts: Story = () => <Example contacts={[]} />;
