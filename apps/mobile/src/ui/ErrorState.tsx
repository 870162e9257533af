import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  description: string;
  onRetry: () => void;
}

export function ErrorState({ title, description, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      satelliteIcons={[WifiOff, Server, Smartphone]}
      title={title}
      description={description}
    >
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
