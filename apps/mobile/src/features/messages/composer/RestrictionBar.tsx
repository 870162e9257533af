import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import type { SendRestriction } from '../../conversations/use-send-restriction';
import { getDisplayName } from '../../users/display-name';
import { NoticeBar } from './NoticeBar';

interface RestrictionBarProps extends SendRestriction {
  isUnblocking: boolean;
  onUnblock: () => void;
}

export function RestrictionBar({
  reason,
  peer,
  isUnblocking,
  onUnblock,
}: RestrictionBarProps): ReactElement {
  if (reason === 'accountDeleted') {
    return <NoticeBar text="This account was deleted. You can't send it messages." />;
  }
  return (
    <NoticeBar text={`You blocked ${getDisplayName(peer)}. You can't message each other.`}>
      <Button
        label="Unblock"
        variant="tinted"
        isCompact
        isLoading={isUnblocking}
        onPress={onUnblock}
      />
    </NoticeBar>
  );
}
