import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export interface StartupErrorViewProps {
  onRetry: () => void;
  /** Erases the device's data, for a database that stays unreadable. */
  onReset: () => void;
}

export function StartupErrorView({ onRetry, onReset }: StartupErrorViewProps): ReactElement {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        satelliteIcons={[KeyRound, HardDrive, Smartphone]}
        title="Couldn't open your chats"
        description="Check that your phone has some free storage, then try again."
      >
        <Button label="Retry" icon={RotateCw} onPress={onRetry} />
        <Button label="Sign in again" variant="tinted" onPress={() => setIsConfirmingReset(true)} />
      </EmptyState>
      <ConfirmationDialog
        isOpen={isConfirmingReset}
        title="Sign in again?"
        description="Your chats will be downloaded again. Drafts and unsent messages on this phone will be lost."
        confirmLabel="Erase and sign in"
        isDestructive
        onConfirm={() => {
          setIsConfirmingReset(false);
          onReset();
        }}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
