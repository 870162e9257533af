import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { OrbitIllustrationProps } from './OrbitIllustration';

interface ErrorStateProps extends Partial<OrbitIllustrationProps> {
  title: string;
  description: string;
  onRetry: () => void;
}

/** The default illustration is that of a failed request. */
export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CloudAlert} satelliteIcons={[WifiOff, Server, Smartphone]} {...stateProps}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
