import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';

export interface NewConversationOptionsProps {
  onNewGroup: () => void;
  onAddContact: () => void;
  onScanCode: () => void;
}

export function NewConversationOptions({
  onNewGroup,
  onAddContact,
  onScanCode,
}: NewConversationOptionsProps): ReactElement {
  return (
    <>
      <ActionRow icon={UsersRound} title="New group" onPress={onNewGroup} />
      <ActionRow icon={UserRoundPlus} title="Add by number" onPress={onAddContact} />
      <ActionRow icon={ScanQrCode} title="Scan QR code" onPress={onScanCode} />
    </>
  );
}
