import {
  type Circle,
  type CircleMember,
  type CircleMemberStatus,
  MAX_CIRCLE_MEMBERS,
} from '@all-one/protocol';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFailureMessage } from '../../../session/error-messages';
import { ActionRow } from '../../../ui/ActionRow';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { Section } from '../../../ui/Section';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';
import { getMemberName } from '../circle-members';

const STATUS_LABELS: Record<CircleMemberStatus, string | null> = {
  active: null,
  paused: 'Paused',
  invited: 'Invited',
};

export interface CircleMemberSectionProps {
  circle: Circle;
  currentUserId: string;
  onInvite: () => void;
  onOpenProfile: (userId: string) => void;
  onRemoveMember: (member: CircleMember) => void;
}

export function CircleMemberSection(props: CircleMemberSectionProps): ReactElement {
  const { circle, onInvite } = props;
  const isFull = circle.members.length >= MAX_CIRCLE_MEMBERS;
  return (
    <Section title="Members" footer={isFull ? getFailureMessage('circle_full') : undefined}>
      {!isFull && <ActionRow icon={UserRoundPlus} title="Invite people" onPress={onInvite} />}
      {circle.members.map((member) => (
        <MemberRow key={member.id} {...props} member={member} />
      ))}
    </Section>
  );
}

function MemberRow({
  circle,
  currentUserId,
  member,
  onOpenProfile,
  onRemoveMember,
}: CircleMemberSectionProps & { member: CircleMember }): ReactElement {
  const isCurrentUser = member.id === currentUserId;
  return (
    <View style={styles.row}>
      <PersonRow
        avatar={<UserAvatar profile={member} size={PERSON_ROW_AVATAR_SIZE} />}
        title={getMemberName(member, currentUserId)}
        subtitle={STATUS_LABELS[member.status]}
        trailing={member.id === circle.ownerId && <Badge text="Owner" tone="accent" />}
        onPress={isCurrentUser ? undefined : () => onOpenProfile(member.id)}
        style={styles.person}
      />
      {currentUserId === circle.ownerId && !isCurrentUser && (
        <IconButton
          icon={UserRoundMinus}
          label={`Remove ${getDisplayName(member)}`}
          color="secondaryText"
          onPress={() => onRemoveMember(member)}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
  removeButton: { marginEnd: 8 },
});
