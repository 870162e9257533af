import { MAX_GROUP_MEMBERS, type Conversation, type Member } from '@all-one/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../../../ui/ActionRow';
import { Badge } from '../../../../ui/Badge';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../../ui/PersonRow';
import { Section } from '../../../../ui/Section';
import { Spinner } from '../../../../ui/Spinner';
import { getDisplayName } from '../../../users/display-name';
import { UserAvatar } from '../../../users/UserAvatar';
import { isGroupOwner } from '../group-owner';

const MAX_COLLAPSED_MEMBER_COUNT = 6;

export interface MemberSectionProps {
  conversation: Conversation;
  currentUserId: string;
  onlineUserIds: string[];
  /** The member whose direct conversation is being created. */
  pendingUserId: string | null;
  onAddMembers: () => void;
  onSelectMember: (member: Member) => void;
}

export function MemberSection(props: MemberSectionProps): ReactElement {
  const { conversation, currentUserId, onAddMembers } = props;
  const { members } = conversation;
  const isFull = members.length >= MAX_GROUP_MEMBERS;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMembers = isExpanded ? members : members.slice(0, MAX_COLLAPSED_MEMBER_COUNT);
  return (
    <Section title={isFull ? `Members (the limit of ${MAX_GROUP_MEMBERS} is reached)` : 'Members'}>
      {isGroupOwner(conversation, currentUserId) && !isFull && (
        <ActionRow icon={UserRoundPlus} title="Add members" onPress={onAddMembers} />
      )}
      {visibleMembers.map((member) => (
        <MemberRow key={member.id} {...props} member={member} />
      ))}
      {visibleMembers.length < members.length && (
        <ActionRow
          icon={ChevronDown}
          title={`Show all ${members.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

function MemberRow({
  member,
  currentUserId,
  onlineUserIds,
  pendingUserId,
  onSelectMember,
}: MemberSectionProps & { member: Member }): ReactElement {
  const isCurrentUser = member.id === currentUserId;
  const isOwner = member.role === 'owner';
  const isOnline = onlineUserIds.includes(member.id);
  const name = isCurrentUser ? 'You' : getDisplayName(member);
  return (
    <PersonRow
      aria-label={[name, isOwner && 'Owner', isOnline && 'Online'].filter(Boolean).join(', ')}
      avatar={<UserAvatar profile={member} size={PERSON_ROW_AVATAR_SIZE} isOnline={isOnline} />}
      title={name}
      subtitle={member.bio}
      trailing={
        <>
          {member.id === pendingUserId && <Spinner />}
          {isOwner && <Badge text="Owner" tone="accent" />}
        </>
      }
      onPress={isCurrentUser ? undefined : () => onSelectMember(member)}
    />
  );
}
