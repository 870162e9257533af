import type { NearbyUser } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { NearbyUserRow } from '../list/NearbyUserRow';
import { formatDistanceRange, formatUserCount } from '../nearby-labels';
import type { UserCluster } from './cluster-users';

/** A sheet mounts all its rows, and each row downloads an avatar. */
const PAGE_SIZE = 25;

interface ClusterRowsProps {
  cluster: UserCluster;
  onOpenUser: (user: NearbyUser) => void;
}

interface ClusterSheetProps extends ClusterRowsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ClusterSheet({
  cluster,
  isOpen,
  onOpenUser,
  onClose,
}: ClusterSheetProps): ReactElement {
  function openUser(user: NearbyUser): void {
    onClose();
    onOpenUser(user);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`${formatDistanceRange(cluster.minKm, cluster.maxKm)} away`}
      description={formatUserCount(cluster.users.length)}
      onClose={onClose}
    >
      <ClusterRows cluster={cluster} onOpenUser={openUser} />
    </Sheet>
  );
}

function ClusterRows({ cluster, onOpenUser }: ClusterRowsProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      {cluster.users.slice(0, rowCount).map((user) => (
        <NearbyUserRow key={user.userId} user={user} onPress={onOpenUser} />
      ))}
      {rowCount < cluster.users.length && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
