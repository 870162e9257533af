import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { EraseDeviceButton } from './EraseDeviceButton';

export interface StartupErrorViewProps {
  onRetry: () => void;
  onErase: () => void;
}

export function StartupErrorView({ onRetry, onErase }: StartupErrorViewProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        satelliteIcons={[KeyRound, HardDrive, Smartphone]}
        title="Couldn't open your chats"
        description="Check that your phone has some free storage, then try again."
      >
        <Button label="Retry" icon={RotateCw} onPress={onRetry} />
        <EraseDeviceButton onErase={onErase} />
      </EmptyState>
    </Screen>
  );
}
