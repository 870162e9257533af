import { MAX_CALL_PARTICIPANTS, type Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { Button } from '../../../ui/Button';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { Sheet } from '../../../ui/Sheet';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';
import type { Participant } from '../call-participants';
import { PROGRESS_TEXTS } from '../displayed-call';

interface InviteSheetProps {
  isOpen: boolean;
  members: Profile[];
  participants: Participant[];
  onInvite: (userId: string) => void;
  onClose: () => void;
}

export function InviteSheet({
  members,
  participants,
  onInvite,
  ...sheetProps
}: InviteSheetProps): ReactElement {
  const joinedIds = participants
    .filter(({ status }) => status !== 'ringing')
    .map(({ userId }) => userId);
  const absentMembers = members.filter(({ id }) => !joinedIds.includes(id));
  const isFull = joinedIds.length >= MAX_CALL_PARTICIPANTS;
  return (
    <Sheet
      {...sheetProps}
      title="Ring a member"
      description={getDescription(absentMembers.length, isFull)}
    >
      {absentMembers.map((member) => {
        const name = getDisplayName(member);
        const isRinging = participants.some(({ userId }) => userId === member.id);
        return (
          <PersonRow
            key={member.id}
            avatar={<UserAvatar profile={member} size={PERSON_ROW_AVATAR_SIZE} />}
            title={name}
            subtitle={isRinging ? PROGRESS_TEXTS.ringing : null}
            trailing={
              <Button
                label="Ring"
                aria-label={`Ring ${name}`}
                variant="tinted"
                isCompact
                isDisabled={isRinging || isFull}
                onPress={() => onInvite(member.id)}
              />
            }
          />
        );
      })}
    </Sheet>
  );
}

function getDescription(absentCount: number, isFull: boolean): string {
  if (absentCount === 0) return 'Everyone in this group is already in the call.';
  return isFull ? getFailureMessage('call_full') : "These members aren't in the call.";
}
