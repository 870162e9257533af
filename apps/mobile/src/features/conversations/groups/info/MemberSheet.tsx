import type { Member } from '@all-one/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../ui/ListRow';
import { Sheet } from '../../../../ui/Sheet';
import { getDisplayName } from '../../../users/display-name';

interface MemberSheetProps {
  isOpen: boolean;
  member: Member;
  onViewProfile: () => void;
  onMessage: () => void;
  /** Omitted if the user has blocked the member. */
  onCall?: () => void;
  /** Omitted unless the user owns the group. */
  onRemove?: () => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  onViewProfile,
  onMessage,
  onCall,
  onRemove,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  function selectAction(action: () => void): void {
    sheetProps.onClose();
    action();
  }

  return (
    <Sheet {...sheetProps} title={getDisplayName(member)} description={member.bio || undefined}>
      <ListRow title="View profile" icon={UserRound} onPress={() => selectAction(onViewProfile)} />
      <ListRow title="Message" icon={MessageCircle} onPress={() => selectAction(onMessage)} />
      {onCall && <ListRow title="Call" icon={Phone} onPress={() => selectAction(onCall)} />}
      {onRemove && (
        <ListRow
          title="Remove from group"
          icon={UserRoundMinus}
          tone="destructive"
          onPress={() => selectAction(onRemove)}
        />
      )}
    </Sheet>
  );
}
