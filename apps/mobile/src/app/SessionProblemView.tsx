import type { SessionProblem } from '@all-one/client';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Image from 'lucide-react-native/icons/image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { EraseDeviceButton } from './EraseDeviceButton';

const EXPLANATIONS: Record<SessionProblem, ComponentProps<typeof EmptyState>> = {
  app_outdated: {
    icon: CircleArrowUp,
    satelliteIcons: [Server, Smartphone, MessageCircle],
    title: 'Update All One',
    description:
      'Your server needs a newer version of the app. Update it where you installed it. Your chats and unsent messages are kept.',
  },
  cache_full: {
    icon: HardDrive,
    satelliteIcons: [Image, Smartphone, MessageCircle],
    title: 'Your phone is full',
    description:
      "Messages can't be sent or received until you free some storage. New ones wait for you on the server.",
  },
  cache_unreadable: {
    icon: LockKeyhole,
    satelliteIcons: [HardDrive, Smartphone, MessageCircle],
    title: "Couldn't read your chats",
    description:
      'Their copy on this phone seems to be damaged. If this keeps happening, sign in again to download them.',
  },
};

interface SessionProblemViewProps {
  problem: SessionProblem;
  onRetry: () => void;
  onErase: () => void;
  onDismiss: () => void;
}

export function SessionProblemView({
  problem,
  onRetry,
  onErase,
  onDismiss,
}: SessionProblemViewProps): ReactElement {
  const canRetry = problem !== 'app_outdated';
  return (
    <Screen>
      <EmptyState {...EXPLANATIONS[problem]}>
        {canRetry && <Button label="Retry" icon={RotateCw} onPress={onRetry} />}
        {problem === 'cache_unreadable' && <EraseDeviceButton onErase={onErase} />}
        <Button label="Not now" variant={canRetry ? 'plain' : 'tinted'} onPress={onDismiss} />
      </EmptyState>
    </Screen>
  );
}
