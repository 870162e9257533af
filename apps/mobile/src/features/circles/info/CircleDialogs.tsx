import type { Circle, CircleMember } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { getDisplayName } from '../../users/display-name';
import { listJoinedMembers } from '../circle-members';

export interface CircleDialogsProps {
  circle: Circle;
  currentUserId: string;
  memberToRemove: CircleMember | null;
  leaveDialog: ConfirmationState;
  deleteDialog: ConfirmationState;
  removeDialog: ConfirmationState;
}

export function CircleDialogs(props: CircleDialogsProps): ReactElement {
  const { circle, currentUserId, memberToRemove } = props;
  return (
    <>
      <ConfirmationDialog
        {...props.leaveDialog}
        title={`Leave ${circle.name}?`}
        description={describeLeaving(circle, currentUserId)}
        confirmLabel="Leave"
        isDestructive
      />
      <ConfirmationDialog
        {...props.deleteDialog}
        title={`Delete ${circle.name}?`}
        description="The circle and its places will be deleted for every member."
        confirmLabel="Delete"
        isDestructive
      />
      {memberToRemove && (
        <ConfirmationDialog
          {...props.removeDialog}
          title={`Remove ${getDisplayName(memberToRemove)}?`}
          description={
            memberToRemove.status === 'invited'
              ? 'Their invitation will be withdrawn.'
              : "They'll stop seeing this circle, and its invite code will change."
          }
          confirmLabel="Remove"
          isDestructive
        />
      )}
    </>
  );
}

function describeLeaving(circle: Circle, currentUserId: string): string {
  const nextOwner = listJoinedMembers(circle).find((member) => member.id !== currentUserId);
  if (!nextOwner) return "You're the last member, so the circle and its places will be deleted.";
  const consequence = "You'll stop seeing each other's locations.";
  if (circle.ownerId !== currentUserId) return consequence;
  return `${getDisplayName(nextOwner)} will become the owner. ${consequence}`;
}
