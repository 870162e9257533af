import type { NearbyUser } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { NearbyUserRow } from '../list/NearbyUserRow';
import { formatDistanceRange, formatUserCount } from '../nearby-labels';
import type { UserGroup } from './group-users';

/** A sheet mounts all its rows, and each row downloads an avatar. */
const PAGE_SIZE = 25;

interface GroupRowsProps {
  group: UserGroup;
  onOpenUser: (user: NearbyUser) => void;
}

interface GroupSheetProps extends GroupRowsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function GroupSheet({ group, isOpen, onOpenUser, onClose }: GroupSheetProps): ReactElement {
  function openUser(user: NearbyUser): void {
    onClose();
    onOpenUser(user);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`${formatDistanceRange(group.minKm, group.maxKm)} away`}
      description={formatUserCount(group.users.length)}
      onClose={onClose}
    >
      <GroupRows group={group} onOpenUser={openUser} />
    </Sheet>
  );
}

function GroupRows({ group, onOpenUser }: GroupRowsProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      {group.users.slice(0, rowCount).map((user) => (
        <NearbyUserRow key={user.userId} user={user} onPress={onOpenUser} />
      ))}
      {rowCount < group.users.length && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
